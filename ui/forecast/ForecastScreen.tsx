import type { ReactNode } from 'react';

export function ForecastScreen(): ReactNode {
  return null;
}
