import { z } from 'zod';

import { getErrorCode } from '@/core/api/errors';
import { markAlertRead, type AlertPage } from '@/core/api/generated';
import type { Client } from '@/core/api/generated/client';
import type { CoreServices } from '@/core/services';
import type { StoredValue } from '@/core/storage/valueStore';

const MAX_STORED_MARK_COUNT = 200;

const readMarkSchema = z.object({ alertId: z.string(), includesOlder: z.boolean(), isUploaded: z.boolean() });
type ReadMark = z.infer<typeof readMarkSchema>;

/** Uploaded marks stay, because the cached list can be older than they are. */
export const READ_MARKS: StoredValue<ReadMark[]> = {
  key: 'readMarks',
  version: 1,
  schema: z.array(readMarkSchema),
  defaultValue: [],
};

export function addReadMark(marks: ReadMark[], alertId: string, includesOlder: boolean): ReadMark[] {
  if (!includesOlder && marks.some((mark) => mark.alertId === alertId)) return marks;
  return [...marks, { alertId, includesOlder, isUploaded: false }].slice(-MAX_STORED_MARK_COUNT);
}

function applyReadMark(page: AlertPage, { alertId, includesOlder }: ReadMark): AlertPage {
  const markIndex = page.alerts.findIndex(({ id }) => id === alertId);
  const markedAlert = page.alerts[markIndex];
  if (!markedAlert) return page;

  const alerts = page.alerts.map((alert, index) =>
    index === markIndex || (includesOlder && index > markIndex) ? { ...alert, read: true } : alert,
  );
  const unreadCount = includesOlder
    ? alerts.filter(({ read }) => !read).length
    : page.unreadCount - Number(!markedAlert.read);
  return { ...page, alerts, unreadCount };
}

/** `page` starts with the newest alert. */
export function applyReadMarks(page: AlertPage, marks: ReadMark[]): AlertPage {
  return marks.reduce(applyReadMark, page);
}

async function uploadReadMark(client: Client, { alertId, includesOlder }: ReadMark): Promise<void> {
  try {
    await markAlertRead({ client, path: { alert_id: alertId }, query: { includesOlder } });
  } catch (error) {
    // The mark of a pruned alert would block the queue forever.
    if (getErrorCode(error) !== 'unknown_alert') throw error;
  }
}

export async function uploadReadMarks({ store, apiClient }: CoreServices): Promise<void> {
  for (const mark of store.getValue(READ_MARKS).filter(({ isUploaded }) => !isUploaded)) {
    await uploadReadMark(apiClient, mark);
    await store.updateValue(READ_MARKS, (marks) =>
      marks.map((other) => (other === mark ? { ...mark, isUploaded: true } : other)),
    );
  }
}
