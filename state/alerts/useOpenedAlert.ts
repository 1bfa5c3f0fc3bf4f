import { useEffect } from 'react';

import { addReadMark, READ_MARKS } from '@/core/alerts/readMarks';
import { RECEIVED_ALERTS, type AlertContent } from '@/core/alerts/receivedAlerts';
import { ALERT_PAGE_SOURCE, ALERT_SOURCE } from '@/core/alerts/sources';
import { useSourceQuery, type SourceQuery } from '@/state/useSourceQuery';
import { useStoredValue } from '@/state/useStoredValue';

/** Marks the alert as read. Until its details have loaded, the result is what its notification showed. */
export function useOpenedAlert(alertId: string): SourceQuery<AlertContent> {
  const [receivedAlerts] = useStoredValue(RECEIVED_ALERTS);
  const [, setReadMarks] = useStoredValue(READ_MARKS);
  const listedAlert = useSourceQuery(ALERT_PAGE_SOURCE, undefined).data?.alerts.find(({ id }) => id === alertId);
  const query = useSourceQuery(ALERT_SOURCE, alertId, listedAlert === undefined);
  const wholeAlert = listedAlert ?? query.data;
  const alert: AlertContent | undefined = wholeAlert ?? receivedAlerts.find(({ id }) => id === alertId);

  const isUnread = alert !== undefined && !alert.read;
  useEffect(() => {
    if (isUnread) setReadMarks((marks) => addReadMark(marks, alertId, false));
  }, [isUnread, alertId, setReadMarks]);

  return { data: alert, errorCode: wholeAlert ? undefined : query.errorCode, refetch: query.refetch };
}
