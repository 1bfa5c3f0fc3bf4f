import type { AlertEvent } from '@/core/api/generated';
import { formatDateTime } from '@/core/time';

export interface AlertDay {
  title: string;
  alerts: AlertEvent[];
}

function formatDayTitle(time: string, now: number): string {
  const day = new Date(time).toDateString();
  const yesterday = new Date(now);
  yesterday.setDate(yesterday.getDate() - 1);
  if (day === new Date(now).toDateString()) return 'Today';
  if (day === yesterday.toDateString()) return 'Yesterday';
  return formatDateTime(time, { weekday: 'long', month: 'short', day: 'numeric' });
}

/** Groups by the phone's calendar day and keeps the order of `alerts`. */
export function groupAlertsByDay(alerts: AlertEvent[], now: number): AlertDay[] {
  const alertsByTitle = new Map<string, AlertEvent[]>();
  for (const alert of alerts) {
    const title = formatDayTitle(alert.sentAt, now);
    alertsByTitle.set(title, [...(alertsByTitle.get(title) ?? []), alert]);
  }
  return [...alertsByTitle].map(([title, dayAlerts]) => ({ title, alerts: dayAlerts }));
}
