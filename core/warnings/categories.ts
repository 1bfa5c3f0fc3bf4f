// The first match wins: a Hurricane Force Wind Warning is a marine product, and a Winter Storm Warning is not.
const CATEGORY_PATTERNS = [
  ['tornado', /Tornado/],
  ['thunderstorm', /Thunderstorm/],
  ['flood', /Flood|Hydrologic/],
  ['marine', /^Storm (Warning|Watch)|Hurricane Force|Marine|Gale|Small Craft|Seas|Spray|Surf|Beach|Rip Current|Brisk/],
  ['tropical', /Hurricane|Typhoon|Tropical|Storm Surge|Extreme Wind|Tsunami/],
  ['winter', /Winter|Blizzard|Snow|Ice Storm|Freez|Frost|Cold|Avalanche/],
  ['heat', /Heat|Fire|Red Flag/],
] as const;

export type WarningCategory = (typeof CATEGORY_PATTERNS)[number][0] | 'other';

/** Groups more than a hundred NWS event names into the few that a legend can show. */
export function categorizeWarning(event: string): WarningCategory {
  return CATEGORY_PATTERNS.find(([, pattern]) => pattern.test(event))?.[0] ?? 'other';
}
