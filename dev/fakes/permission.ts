import type { PermissionService, PermissionState } from '@/core/permissions';

export class FakePermission implements PermissionService {
  permission: PermissionState = 'granted';
  /** What the user answers to the system's prompt. */
  promptAnswer: PermissionState = 'granted';

  async getPermission(): Promise<PermissionState> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionState> {
    if (this.permission === 'requestable') this.permission = this.promptAnswer;
    return this.permission;
  }
}
