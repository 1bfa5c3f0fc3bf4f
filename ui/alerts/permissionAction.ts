import type { Permission } from '@/state/usePermission';
import type { NoticeProps } from '@/ui/common/Notice';

export function buildPermissionAction(
  permission: Permission,
  requestLabel: string,
): NonNullable<NoticeProps['action']> {
  return {
    label: permission.state === 'denied' ? 'Open system settings' : requestLabel,
    onPress: () => void permission.requestPermission(),
  };
}
