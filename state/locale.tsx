import { createContext, useMemo, type PropsWithChildren, type ReactNode } from 'react';

import type { DeviceLocale } from '@/core/api/generated';
import { applyUnitOverrides, UNIT_OVERRIDES } from '@/core/preferences';

import { useIsAppActive } from './activity';
import { useServices } from './services';
import { useRequiredContext } from './useRequiredContext';
import { useStoredValue } from './useStoredValue';

const LocaleContext = createContext<DeviceLocale | null>(null);

export function LocaleProvider({ children }: PropsWithChildren): ReactNode {
  // Renders again on return to the foreground, because the system settings may have changed.
  useIsAppActive();
  const [unitOverrides] = useStoredValue(UNIT_OVERRIDES);
  const { timeZone, uses24HourClock, temperatureUnit, speedUnit, precipitationUnit } = useServices().getLocale();
  const locale = useMemo(
    () =>
      applyUnitOverrides({ timeZone, uses24HourClock, temperatureUnit, speedUnit, precipitationUnit }, unitOverrides),
    [timeZone, uses24HourClock, temperatureUnit, speedUnit, precipitationUnit, unitOverrides],
  );
  return <LocaleContext value={locale}>{children}</LocaleContext>;
}

/** The user's units, clock format and time zone. Pass it wherever `Units` is expected. */
export function useLocale(): DeviceLocale {
  return useRequiredContext(LocaleContext);
}
