import { selectionAsync } from 'expo-haptics';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import type { ReactNode } from 'react';

import { useTheme } from '@/theme';

import { ListRow, type ListRowProps } from './ListRow';

interface RadioRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'iconColor'> {
  isSelected: boolean;
  onSelect(): void;
}

export function RadioRow({ isSelected, onSelect, ...rowProps }: RadioRowProps): ReactNode {
  const { colors } = useTheme();
  const selectRow = (): void => {
    void selectionAsync();
    onSelect();
  };
  const indicator = isSelected ? (
    <CheckCircleIcon size={26} weight="fill" color={colors.control} />
  ) : (
    <CircleIcon size={26} weight="light" color={colors.secondaryText} />
  );
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      isIconFilled={isSelected}
      trailing={indicator}
      onPress={selectRow}
    />
  );
}
