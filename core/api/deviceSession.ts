import { Emitter } from '@/core/emitter';
import { HAS_COMPLETED_ONBOARDING } from '@/core/preferences';
import { createSerialQueue } from '@/core/serialQueue';
import type { ValueStore } from '@/core/storage/valueStore';

import type { DeviceCredentials } from './generated';

export interface CredentialStorage {
  readCredentials(): Promise<DeviceCredentials | null>;
  writeCredentials(credentials: DeviceCredentials): Promise<void>;
  deleteCredentials(): Promise<void>;
}

/** The phone's anonymous identity on the server. It registers on first use. */
export class DeviceSession {
  private readonly registrations = new Emitter<DeviceCredentials>();
  // Concurrent requests would otherwise each register a device.
  private readonly runExclusively = createSerialQueue();

  /** A new registration starts without places or preferences on the server, so listeners upload theirs. */
  readonly subscribeToRegistration = this.registrations.subscribe;

  constructor(
    private readonly credentialStorage: CredentialStorage,
    private readonly store: ValueStore,
    private readonly requestRegistration: () => Promise<DeviceCredentials>,
  ) {}

  /** Registers if there are no credentials, or if the stored token is `rejectedToken`. */
  getCredentials(rejectedToken?: string): Promise<DeviceCredentials> {
    return this.runExclusively(async () => {
      const storedCredentials = await this.credentialStorage.readCredentials();
      if (storedCredentials && storedCredentials.token !== rejectedToken) return storedCredentials;

      await this.store.hydrate();
      if (!this.store.getValue(HAS_COMPLETED_ONBOARDING)) {
        throw new Error('A device cannot register while hasCompletedOnboarding is false');
      }
      const credentials = await this.requestRegistration();
      await this.credentialStorage.writeCredentials(credentials);
      this.registrations.emit(credentials);
      return credentials;
    });
  }

  /** Runs `deleteData` and then deletes the credentials. No request can register a new device in between. */
  endSession(deleteData: (credentials: DeviceCredentials | null) => Promise<void>): Promise<void> {
    return this.runExclusively(async () => {
      await deleteData(await this.credentialStorage.readCredentials());
      await this.credentialStorage.deleteCredentials();
    });
  }
}
