import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { PremiumServices } from '@/state/premium/services';
import { RADIUS } from '@/theme';
import { AppText } from '@/ui/common/AppText';
import { FloatingPanel } from '@/ui/common/FloatingPanel';

import { FakeBilling } from './billing';

function FakeAdSlot(): ReactNode {
  return (
    <FloatingPanel style={styles.slot}>
      <AppText variant="sectionLabel" color="secondaryText">
        Test ad
      </AppText>
    </FloatingPanel>
  );
}

export function createFakePremiumServices(): PremiumServices & { billing: FakeBilling } {
  return { billing: new FakeBilling(), AdSlot: FakeAdSlot };
}

const styles = StyleSheet.create({
  slot: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.inset },
});
