export function useUnreadAlertCount(): number {
  return 0;
}
