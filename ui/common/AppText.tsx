import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { buildTextStyle, useTheme, type ColorName, type TextVariant } from '@/theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({ variant = 'body', color = 'text', style, ...props }: AppTextProps): ReactNode {
  const { colors, fontScale } = useTheme();
  // The theme already applies the system's text size, so that layouts and charts can scale by the same factor.
  return (
    <Text
      {...props}
      allowFontScaling={false}
      style={[buildTextStyle(variant, fontScale), { color: colors[color] }, style]}
    />
  );
}
