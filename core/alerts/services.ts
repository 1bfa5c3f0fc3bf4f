import type { PermissionService } from '@/core/permissions';

export interface AlertServices {
  notifications: PermissionService;
}
