import { ALERT_PREFS, applyPrefsEdit } from '@/core/alerts/alertPrefs';
import type { AlertPrefs } from '@/core/api/generated';
import { SECOND_MS } from '@/core/time';
import { useStoredValue } from '@/state/useStoredValue';
import { useSustainedFlag } from '@/state/useSustainedFlag';

// An upload that succeeds within this time is not worth mentioning.
const PENDING_DELAY_MS = 2 * SECOND_MS;

export interface AlertPrefsEditor {
  prefs: AlertPrefs;
  /** Takes effect on the phone at once, also offline. `useAlertDelivery` uploads it. */
  editPrefs(edit: Partial<AlertPrefs>): void;
}

export function useAlertPrefs(): AlertPrefsEditor {
  const [{ prefs }, setStoredPrefs] = useStoredValue(ALERT_PREFS);
  return { prefs, editPrefs: (edit) => setStoredPrefs((stored) => applyPrefsEdit(stored, edit)) };
}

export function useHasPendingEdits(): boolean {
  const [{ uploadState }] = useStoredValue(ALERT_PREFS);
  return useSustainedFlag(uploadState === 'edited', PENDING_DELAY_MS);
}
