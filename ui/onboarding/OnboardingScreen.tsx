import { useState, type ReactNode } from 'react';
import { Image, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import iconImage from '@/assets/brand/icon.png';
import { HAS_COMPLETED_ONBOARDING } from '@/core/preferences';
import { useServices } from '@/state/services';
import { useStoredValue } from '@/state/useStoredValue';
import { GUTTER } from '@/theme';
import { AppText } from '@/ui/common/AppText';
import { Button } from '@/ui/common/Button';
import { ListCard } from '@/ui/common/Card';
import { ListRow } from '@/ui/common/ListRow';
import { ScreenFrame } from '@/ui/common/Screen';
import { useBottomClearance } from '@/ui/navigation/tabBarLayout';

import { ONBOARDING_STEPS, type OnboardingStepName } from './steps';

// On a shorter screen, the icon would push the explanation behind the buttons.
const MIN_HEIGHT_WITH_ICON = 700;

export function OnboardingScreen(): ReactNode {
  const services = useServices();
  const [, setHasCompletedOnboarding] = useStoredValue(HAS_COMPLETED_ONBOARDING);
  const [stepName, setStepName] = useState<OnboardingStepName>('location');
  const [isRequesting, setIsRequesting] = useState(false);
  const { title, message, reasons, allowLabel } = ONBOARDING_STEPS[stepName];
  const paddingBottom = useBottomClearance();
  const hasIcon = useWindowDimensions().height >= MIN_HEIGHT_WITH_ICON;

  const advanceStep = (): void => {
    if (stepName === 'location') setStepName('notifications');
    else setHasCompletedOnboarding(true);
  };

  // The app works without either permission, so every outcome continues.
  const requestPermission = async (): Promise<void> => {
    setIsRequesting(true);
    await services[stepName].requestPermission().catch(console.warn);
    setIsRequesting(false);
    advanceStep();
  };

  return (
    <ScreenFrame>
      <ScrollView key={stepName} contentContainerStyle={styles.content}>
        {hasIcon && <Image aria-hidden source={iconImage} style={styles.icon} />}
        <View style={styles.texts}>
          <AppText role="heading" variant="title" style={styles.centered}>
            {title}
          </AppText>
          <AppText color="secondaryText" style={styles.centered}>
            {message}
          </AppText>
        </View>
        <ListCard>
          {reasons.map((reason) => (
            <ListRow key={reason.title} {...reason} isIconFilled />
          ))}
        </ListCard>
      </ScrollView>
      <View style={[styles.actions, { paddingBottom }]}>
        <Button label={allowLabel} isBusy={isRequesting} onPress={requestPermission} />
        <Button label="Not now" variant="plain" isDisabled={isRequesting} onPress={advanceStep} />
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: 24, padding: GUTTER },
  icon: { alignSelf: 'center', width: 104, height: 104, borderRadius: 26 },
  texts: { gap: 8, paddingHorizontal: 8 },
  centered: { textAlign: 'center' },
  actions: { gap: 4, paddingHorizontal: GUTTER, paddingTop: 8 },
});
