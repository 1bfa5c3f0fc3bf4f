import type { Icon } from 'phosphor-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS, useTheme, type ColorName } from '@/theme';

import { Touchable } from './Touchable';

interface IconButtonProps {
  /** Read by screen readers. */
  label: string;
  icon: Icon;
  onPress(): void;
  isSelected?: boolean;
  background?: ColorName;
}

export function IconButton({ label, icon: ButtonIcon, onPress, isSelected, background }: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={[styles.button, background && { backgroundColor: colors[background] }]}
    >
      <ButtonIcon size={22} weight={isSelected ? 'fill' : 'regular'} color={isSelected ? colors.accent : colors.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
