import type { Icon } from 'phosphor-react-native';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme, type ColorName } from '@/theme';

import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-label' | 'aria-checked' | 'disabled'> {
  title: string;
  titleColor?: ColorName;
  /** Text, or a component that renders text. */
  subtitle?: ReactNode;
  icon?: Icon;
  iconColor?: string;
  isIconFilled?: boolean;
  /** A row with `onPress` shows a caret unless this is given. Null shows nothing. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  icon,
  iconColor,
  isIconFilled,
  trailing,
  onPress,
  ...touchableProps
}: ListRowProps): ReactNode {
  const { colors, isLargeText } = useTheme();
  const content = (
    <>
      {icon && !isLargeText && <IconTile icon={icon} color={iconColor} isFilled={isIconFilled} />}
      <View style={styles.text}>
        <AppText variant="row" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing === undefined && onPress ? (
        <CaretRightIcon size={16} weight="bold" color={colors.secondaryText} />
      ) : (
        trailing
      )}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable {...touchableProps} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingVertical: 10, flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
