import { getLocales, type Locale } from 'expo-localization';

import { getLocale } from '@/platform/locale';

jest.mock('expo-localization', () => ({
  getLocales: jest.fn(),
  getCalendars: () => [{ timeZone: 'UTC', uses24hourClock: true }],
}));

it.each([
  [{ measurementSystem: 'us' }, ['fahrenheit', 'mph', 'in']],
  [{ measurementSystem: 'uk' }, ['celsius', 'mph', 'mm']],
  [{ measurementSystem: 'metric' }, ['celsius', 'kmh', 'mm']],
  [{ measurementSystem: 'us', temperatureUnit: 'celsius' }, ['celsius', 'mph', 'in']],
])('derives the units of %j', (systemLocale, expectedUnits) => {
  jest.mocked(getLocales).mockReturnValue([systemLocale as Locale]);

  const { temperatureUnit, speedUnit, precipitationUnit } = getLocale();

  expect([temperatureUnit, speedUnit, precipitationUnit]).toEqual(expectedUnits);
});
