import type { MinuteForecast, RainSummary } from '@/core/api/generated';

export type SummaryText = Pick<RainSummary, 'status' | 'label' | 'headline' | 'detail'>;

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function recountDrySpell({ summary, minutes }: MinuteForecast, elapsedMinutes: number): SummaryText | null {
  const firstUnknownIndex = minutes.findIndex(({ mmPerHr }) => mmPerHr === null);
  const dryMinutes = (firstUnknownIndex < 0 ? minutes.length : firstUnknownIndex) - elapsedMinutes;
  const label = `Dry for ${dryMinutes} min`;
  return dryMinutes > 0 ? { ...summary, label, headline: label } : null;
}

function recountRun({ summary, minutes }: MinuteForecast, elapsedMinutes: number): SummaryText | null {
  const { precipitationType, intensity } = summary;
  const noun = capitalizeText(precipitationType);
  const firstMinute = summary.startsInMin ?? 1;

  if (firstMinute > elapsedMinutes) {
    const timing = `in ${firstMinute - elapsedMinutes} min`;
    const headline = capitalizeText(`${intensity} ${precipitationType} ${timing}`);
    return { ...summary, label: `${noun} ${timing}`, headline };
  }

  const lastMinute = firstMinute + (summary.durationMin ?? 0) - 1;
  const remainingMinutes = lastMinute - elapsedMinutes;
  if (remainingMinutes <= 0) return null;
  // `minutes` starts at minute 1, so this index is the minute after the run.
  const isEndKnown = typeof minutes[lastMinute]?.mmPerHr === 'number';
  return {
    status: 'raining',
    label: isEndKnown ? `${noun} ends in ${remainingMinutes + 1} min` : `${noun} for ${remainingMinutes}+ min`,
    headline: `${noun} expected now`,
    detail: isEndKnown ? `Ending in ${remainingMinutes + 1} min` : `Lasting ${remainingMinutes}+ min`,
  };
}

/** The server's summary with its minutes counted from now. Null when the period that it describes is over. */
export function recountSummary(forecast: MinuteForecast, elapsedMinutes: number): SummaryText | null {
  const { status } = forecast.summary;
  if (elapsedMinutes === 0 || status === 'possible') return forecast.summary;
  return status === 'dry' ? recountDrySpell(forecast, elapsedMinutes) : recountRun(forecast, elapsedMinutes);
}
