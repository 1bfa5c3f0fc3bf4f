import { router, useIsFocused, useLocalSearchParams, type Href } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useEntitlement } from '@/state/premium/useEntitlement';
import { usePurchase } from '@/state/premium/usePurchase';
import { useShowToast } from '@/state/toast';
import { GUTTER, useTheme } from '@/theme';
import { Notice } from '@/ui/common/Notice';
import { ScreenFrame, useScreenScrollProps } from '@/ui/common/Screen';
import { ScreenHeader } from '@/ui/common/ScreenHeader';
import { navigateBack } from '@/ui/navigation/navigateBack';
import { useBottomClearance } from '@/ui/navigation/tabBarLayout';

import { PremiumFeatures } from './PremiumFeatures';
import { PremiumHero } from './PremiumHero';
import { PurchaseControls } from './PurchaseControls';

// `next` can come from a link, so it must not name another app or site.
const APP_PATH_PATTERN = /^(\/[\w-]+)+$/;
const MIN_HEIGHT_FOR_ILLUSTRATION = 700;

export function UpgradeScreen(): ReactNode {
  const { next } = useLocalSearchParams<{ next?: string }>();
  const { premium, removesAds } = useEntitlement();
  const [wasPremium] = useState(premium);
  const isFocused = useIsFocused();
  const purchase = usePurchase();
  const showToast = useShowToast();
  const { isLargeText } = useTheme();
  const { height } = useWindowDimensions();
  const paddingBottom = useBottomClearance();

  // Follows the entitlement and not the button, because a pending purchase unlocks by itself.
  useEffect(() => {
    if (wasPremium || !premium || !isFocused) return;
    showToast('Premium is unlocked. Thank you!');
    if (next && APP_PATH_PATTERN.test(next)) router.replace(next as Href);
    else navigateBack();
  }, [wasPremium, premium, isFocused, next, showToast]);

  const controls = premium ? (
    <Notice tone="success" message="You have Premium. Everything here is unlocked." />
  ) : (
    <PurchaseControls purchase={purchase} />
  );

  // With large text, pinned controls would leave no room for the list.
  return (
    <ScreenFrame>
      <ScrollView {...useScreenScrollProps()}>
        <ScreenHeader title={wasPremium ? 'Premium' : 'Upgrade'} />
        <PremiumHero hasIllustration={height >= MIN_HEIGHT_FOR_ILLUSTRATION} />
        <PremiumFeatures removesAds={premium ? removesAds : (purchase.offer?.removesAds ?? false)} />
        {isLargeText && controls}
      </ScrollView>
      {!isLargeText && <View style={[styles.footer, { paddingBottom }]}>{controls}</View>}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: 10, paddingHorizontal: GUTTER },
});
