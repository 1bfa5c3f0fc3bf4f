import type { ReactNode } from 'react';

export function ConditionsChip(): ReactNode {
  return null;
}
