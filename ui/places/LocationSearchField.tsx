import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import type { ReactNode } from 'react';

import { zSearchLocationsQuery } from '@/core/api/generated/zod.gen';
import { TextField } from '@/ui/common/TextField';

interface LocationSearchFieldProps {
  label: string;
  query: string;
  onChange(query: string): void;
}

export function LocationSearchField({ label, query, onChange }: LocationSearchFieldProps): ReactNode {
  return (
    <TextField
      label={label}
      icon={MagnifyingGlassIcon}
      placeholder="Town or ZIP"
      value={query}
      onChangeText={onChange}
      maxLength={zSearchLocationsQuery.shape.query.maxLength ?? undefined}
      autoCorrect={false}
      clearButtonMode="while-editing"
      enterKeyHint="search"
    />
  );
}
