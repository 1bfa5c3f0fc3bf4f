import { categorizeWarning, type WarningCategory } from '@/core/warnings/categories';
import type { ColorScheme } from '@/theme';

export const WARNING_STYLES: Record<WarningCategory, { label: string } & Record<ColorScheme, string>> = {
  tornado: { label: 'Tornado', light: '#DC1F26', dark: '#FF4D4D' },
  thunderstorm: { label: 'Thunderstorm', light: '#DE8500', dark: '#FFB627' },
  flood: { label: 'Flood', light: '#168F4A', dark: '#3DD680' },
  tropical: { label: 'Hurricane, tsunami', light: '#C2187E', dark: '#FF6BC1' },
  winter: { label: 'Winter', light: '#6A4FD0', dark: '#A996FF' },
  heat: { label: 'Heat, fire', light: '#B5532A', dark: '#F08A5D' },
  marine: { label: 'Marine', light: '#2B7F96', dark: '#56B8CF' },
  other: { label: 'Other', light: '#80704F', dark: '#C4B48F' },
};

export function getWarningColor(event: string, scheme: ColorScheme): string {
  return WARNING_STYLES[categorizeWarning(event)][scheme];
}
