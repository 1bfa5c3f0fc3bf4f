import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { HAS_ADS_CONSENT } from '@/core/preferences';
import { useEntitlement } from '@/state/premium/useEntitlement';
import { useServices } from '@/state/services';
import { useStoredValue } from '@/state/useStoredValue';

// Reserved before an ad has loaded, so that nothing moves when it appears.
const BANNER_HEIGHT = 50;
// On a shorter screen the banner would cover the user's location.
const MIN_WINDOW_HEIGHT = 660;

export function AdBanner(): ReactNode {
  const { AdSlot } = useServices();
  const [hasAdsConsent] = useStoredValue(HAS_ADS_CONSENT);
  const { removesAds } = useEntitlement();
  const { height } = useWindowDimensions();
  if (!hasAdsConsent || removesAds || height < MIN_WINDOW_HEIGHT) return null;
  return (
    <View testID="ad-banner" style={styles.banner}>
      <AdSlot />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { height: BANNER_HEIGHT, maxWidth: 320, pointerEvents: 'box-none' },
});
