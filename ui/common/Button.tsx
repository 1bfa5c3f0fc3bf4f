import type { Icon } from 'phosphor-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { createStyleHook, useTheme, type ColorName } from '@/theme';

import { AppText } from './AppText';
import { GradientView } from './GradientView';
import { Touchable } from './Touchable';

const BUTTON_HEIGHT = 50;

const TEXT_COLOR_BY_VARIANT = {
  primary: 'inverseText',
  danger: 'inverseText',
  secondary: 'accent',
  plain: 'accent',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof TEXT_COLOR_BY_VARIANT;
  icon?: Icon;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: ButtonIcon,
  isBusy,
  isDisabled,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const textColor = TEXT_COLOR_BY_VARIANT[variant];
  const iconColor = useTheme().colors[textColor];

  const content = (
    <>
      {isBusy ? (
        <ActivityIndicator color={iconColor} />
      ) : (
        ButtonIcon && <ButtonIcon size={20} weight="bold" color={iconColor} />
      )}
      <AppText variant="row" color={textColor} style={styles.label}>
        {label}
      </AppText>
    </>
  );
  return (
    <Touchable aria-label={label} aria-busy={isBusy} disabled={isDisabled || isBusy} onPress={() => onPress()}>
      {variant === 'primary' || variant === 'danger' ? (
        <GradientView gradient={variant} style={styles.pill}>
          {content}
        </GradientView>
      ) : (
        <View style={[styles.pill, variant === 'secondary' && styles.secondary]}>{content}</View>
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  pill: {
    minHeight: BUTTON_HEIGHT,
    borderRadius: BUTTON_HEIGHT / 2,
    paddingHorizontal: 22,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  secondary: { backgroundColor: colors.selection },
  label: { flexShrink: 1, textAlign: 'center' },
}));
