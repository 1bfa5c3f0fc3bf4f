import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { addReadMark, applyReadMarks, READ_MARKS } from '@/core/alerts/readMarks';
import { ALERT_PAGE_SOURCE } from '@/core/alerts/sources';
import type { AlertEvent } from '@/core/api/generated';
import { useServices } from '@/state/services';
import { useSourceQuery, type SourceQuery } from '@/state/useSourceQuery';
import { useStoredValue } from '@/state/useStoredValue';

export interface AlertList extends SourceQuery<AlertEvent[]> {
  isLoadingOlder: boolean;
  hasOlderFailed: boolean;
  loadOlderAlerts(): void;
  markAllRead(): void;
}

/** Newest first. The newest page is kept for offline use; older ones load on request. */
export function useAlertList(): AlertList {
  const { sourceLoader } = useServices();
  const [readMarks, setReadMarks] = useStoredValue(READ_MARKS);
  const [hasRequestedOlder, setHasRequestedOlder] = useState(false);
  const newest = useSourceQuery(ALERT_PAGE_SOURCE, undefined);
  const firstCursor = newest.data?.nextCursor ?? undefined;

  const older = useInfiniteQuery({
    queryKey: ['olderAlerts', firstCursor],
    queryFn: ({ pageParam, signal }) => sourceLoader.loadSource(ALERT_PAGE_SOURCE, pageParam, signal),
    initialPageParam: firstCursor,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    enabled: hasRequestedOlder && firstCursor !== undefined,
    // A new alert moves the cursor, and the rows on screen must stay while they reload.
    placeholderData: firstCursor === undefined ? undefined : keepPreviousData,
  });

  const olderAlerts = older.data?.pages.flatMap((page) => page.alerts) ?? [];
  const alerts =
    newest.data &&
    applyReadMarks({ ...newest.data, alerts: [...newest.data.alerts, ...olderAlerts] }, readMarks).alerts;

  return {
    ...newest,
    data: alerts,
    isLoadingOlder: older.isFetching,
    hasOlderFailed: older.isError,
    loadOlderAlerts: () => {
      setHasRequestedOlder(true);
      if (firstCursor !== undefined && !older.isFetching && (older.hasNextPage || !older.data)) {
        void older.fetchNextPage();
      }
    },
    markAllRead: () => setReadMarks((marks) => (alerts?.[0] ? addReadMark(marks, alerts[0].id, true) : marks)),
  };
}
