import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';

import { ListRow, type ListRowProps } from './ListRow';
import { SwitchIndicator } from './SwitchIndicator';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'iconColor' | 'disabled'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const toggleSwitch = (): void => {
    void selectionAsync();
    onChange(!isOn);
  };
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      isIconFilled={isOn}
      onPress={toggleSwitch}
      trailing={<SwitchIndicator isOn={isOn} />}
    />
  );
}
