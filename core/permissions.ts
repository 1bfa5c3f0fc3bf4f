/** `requestable`: the system will show its prompt. `denied`: only the system settings can grant it. */
export type PermissionState = 'granted' | 'requestable' | 'denied';

export interface PermissionService {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
}
