import { applyReadMarks, READ_MARKS } from '@/core/alerts/readMarks';
import { ALERT_PAGE_SOURCE } from '@/core/alerts/sources';
import { useSourceQuery } from '@/state/useSourceQuery';
import { useStoredValue } from '@/state/useStoredValue';

export function useUnreadAlertCount(): number {
  const { data: newestPage } = useSourceQuery(ALERT_PAGE_SOURCE, undefined);
  const [readMarks] = useStoredValue(READ_MARKS);
  return newestPage ? applyReadMarks(newestPage, readMarks).unreadCount : 0;
}
