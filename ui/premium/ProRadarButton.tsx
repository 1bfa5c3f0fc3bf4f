import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useEntitlement } from '@/state/premium/useEntitlement';
import { useTheme } from '@/theme';
import { IconButton } from '@/ui/common/IconButton';

import { openProRadar } from './openUpgrade';

export function ProRadarButton(): ReactNode {
  const { colors } = useTheme();
  const { premium } = useEntitlement();
  return (
    <View>
      <IconButton
        label={premium ? 'Pro Radar' : 'Pro Radar, requires Premium'}
        icon={BroadcastIcon}
        onPress={() => openProRadar(premium)}
      />
      {!premium && (
        <View style={styles.lock}>
          <LockSimpleIcon size={11} weight="fill" color={colors.accent} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lock: { position: 'absolute', right: 4, bottom: 4, pointerEvents: 'none' },
});
