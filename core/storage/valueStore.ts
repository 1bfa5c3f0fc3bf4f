import { z } from 'zod';

import { Emitter } from '@/core/emitter';

export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  clear(): Promise<void>;
}

/** Declares one entry of the state that is stored on the phone. */
export interface StoredValue<Value> {
  key: string;
  /** Stored beside the value. A release that raises it must migrate the entries of earlier versions. */
  version: number;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

export function serializeEntry<Value>(definition: StoredValue<Value>, value: Value): string {
  return JSON.stringify({ version: definition.version, value: definition.schema.parse(value) });
}

export function parseEntry<Value>(definition: StoredValue<Value>, entry: string | null | undefined): Value {
  if (!entry) return definition.defaultValue;
  try {
    const envelope = z.object({ version: z.literal(definition.version), value: z.unknown() }).parse(JSON.parse(entry));
    return definition.schema.parse(envelope.value);
  } catch {
    // A corrupt entry resets only itself.
    return definition.defaultValue;
  }
}

/** Stored state, held in memory so that reads are synchronous. Screens and background tasks share one instance. */
export class ValueStore {
  private readonly entryByKey = new Map<string, string | null>();
  private readonly valueByKey = new Map<string, unknown>();
  private readonly changes = new Emitter();
  private hydration: Promise<void> | undefined;

  readonly subscribe = this.changes.subscribe;

  constructor(private readonly storage: KeyValueStorage) {}

  /** Must resolve before the first `getValue`. A failed attempt is repeated by the next call. */
  hydrate(): Promise<void> {
    this.hydration ??= this.readEntries().catch((error: unknown) => {
      this.hydration = undefined;
      throw error;
    });
    return this.hydration;
  }

  getValue<Value>(definition: StoredValue<Value>): Value {
    if (!this.valueByKey.has(definition.key)) {
      this.valueByKey.set(definition.key, parseEntry(definition, this.entryByKey.get(definition.key)));
    }
    return this.valueByKey.get(definition.key) as Value;
  }

  /** Readers see `value` at once. The promise rejects if it could not be written to storage. */
  async setValue<Value>(definition: StoredValue<Value>, value: Value): Promise<void> {
    const entry = serializeEntry(definition, value);
    this.valueByKey.set(definition.key, value);
    // The write starts first, so that one made by a listener is stored after it.
    const write = this.storage.setItem(definition.key, entry);
    this.changes.emit();
    await write;
  }

  updateValue<Value>(definition: StoredValue<Value>, update: (value: Value) => Value): Promise<void> {
    return this.setValue(definition, update(this.getValue(definition)));
  }

  async clear(): Promise<void> {
    await this.storage.clear();
    this.entryByKey.clear();
    this.valueByKey.clear();
    this.changes.emit();
  }

  private async readEntries(): Promise<void> {
    const keys = await this.storage.getAllKeys();
    await Promise.all(keys.map(async (key) => this.entryByKey.set(key, await this.storage.getItem(key))));
    this.valueByKey.clear();
  }
}
