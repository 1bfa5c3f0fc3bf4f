import { CloudRainIcon } from 'phosphor-react-native/src/icons/CloudRain';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import { SlidersHorizontalIcon } from 'phosphor-react-native/src/icons/SlidersHorizontal';
import { TimerIcon } from 'phosphor-react-native/src/icons/Timer';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';

import { ICON_COLORS } from '@/theme/iconColors';
import type { ListRowProps } from '@/ui/common/ListRow';

/** Also the name of the service whose permission the step requests. */
export type OnboardingStepName = 'location' | 'notifications';

interface OnboardingStep {
  title: string;
  message: string;
  reasons: ListRowProps[];
  allowLabel: string;
}

export const ONBOARDING_STEPS: Record<OnboardingStepName, OnboardingStep> = {
  location: {
    title: 'See the rain coming',
    message: 'Rainsweep uses your location to show the weather that is heading your way.',
    reasons: [
      { icon: NavigationArrowIcon, title: 'Radar around you', subtitle: 'The map opens where you are' },
      {
        icon: TimerIcon,
        iconColor: ICON_COLORS.purple,
        title: 'Rain to the minute',
        subtitle: 'When it starts, how hard and for how long',
      },
      {
        icon: LockSimpleIcon,
        iconColor: ICON_COLORS.teal,
        title: 'No account, no history',
        subtitle: 'We keep only your latest position',
      },
    ],
    allowLabel: 'Allow location',
  },
  notifications: {
    title: 'Know before it arrives',
    message: 'Rainsweep can notify you when the weather is about to change your plans.',
    reasons: [
      { icon: CloudRainIcon, title: 'Rain alerts', subtitle: 'Up to an hour before the first drop' },
      {
        icon: WarningIcon,
        iconColor: ICON_COLORS.red,
        title: 'Official warnings',
        subtitle: 'Tornadoes, severe storms and floods in the US',
      },
      {
        icon: SlidersHorizontalIcon,
        iconColor: ICON_COLORS.teal,
        title: 'Only what you want',
        subtitle: 'Choose your alerts and quiet hours',
      },
    ],
    allowLabel: 'Allow notifications',
  },
};
