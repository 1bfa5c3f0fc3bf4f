import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useEntitlement } from '@/state/premium/useEntitlement';
import { RADIUS } from '@/theme';
import { AppText } from '@/ui/common/AppText';
import { FloatingPanel } from '@/ui/common/FloatingPanel';
import { IconTile } from '@/ui/common/IconTile';
import { Touchable } from '@/ui/common/Touchable';

import { openUpgrade } from './openUpgrade';

/** The production AdSlot: the app's own advertisement, which is pointless once Premium is bought. */
export function PremiumPromotion(): ReactNode {
  if (useEntitlement().premium) return null;
  return (
    <Touchable onPress={() => openUpgrade()} style={styles.fill}>
      <FloatingPanel style={[styles.fill, styles.panel]}>
        <IconTile icon={BroadcastIcon} size={34} />
        <View style={styles.fill}>
          <AppText variant="strongCaption" numberOfLines={1}>
            Rainsweep Premium
          </AppText>
          <AppText variant="axisLabel" color="secondaryText" numberOfLines={1}>
            Ad · See inside the storm
          </AppText>
        </View>
      </FloatingPanel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panel: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: 8, borderRadius: RADIUS.inset },
});
