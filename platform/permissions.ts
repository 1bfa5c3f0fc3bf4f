import type { PermissionState } from '@/core/permissions';

export function convertPermission({
  granted,
  canAskAgain,
}: {
  granted: boolean;
  canAskAgain: boolean;
}): PermissionState {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'denied';
}
