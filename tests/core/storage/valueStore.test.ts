import { HAS_ADS_CONSENT, MAP_STYLE } from '@/core/preferences';
import { serializeEntry, ValueStore } from '@/core/storage/valueStore';
import { createMemoryStorage } from '@/dev/fakes/storage';

async function openStore(storage = createMemoryStorage()) {
  const store = new ValueStore(storage);
  await store.hydrate();
  return store;
}

it('reads a value after a restart', async () => {
  const storage = createMemoryStorage();
  await (await openStore(storage)).setValue(MAP_STYLE, 'dark');

  expect((await openStore(storage)).getValue(MAP_STYLE)).toBe('dark');
});

it.each([
  ['truncated JSON', '{"version":1,"val'],
  ['an invalid value', '{"version":1,"value":"sepia"}'],
  ['an unknown version', '{"version":99,"value":"dark"}'],
])('resets only the entry that has %s', async (_, corruptEntry) => {
  const entries = { [MAP_STYLE.key]: corruptEntry, [HAS_ADS_CONSENT.key]: serializeEntry(HAS_ADS_CONSENT, true) };

  const store = await openStore(createMemoryStorage(entries));

  expect([store.getValue(MAP_STYLE), store.getValue(HAS_ADS_CONSENT)]).toEqual(['system', true]);
});

it('reports a failed write', async () => {
  const store = await openStore({ ...createMemoryStorage(), setItem: () => Promise.reject(new Error('ENOSPC')) });

  await expect(store.setValue(MAP_STYLE, 'dark')).rejects.toThrow('ENOSPC');
});

it('reads again after storage was unreadable, instead of using defaults', async () => {
  const storage = createMemoryStorage({ [MAP_STYLE.key]: serializeEntry(MAP_STYLE, 'dark') });
  jest.spyOn(storage, 'getAllKeys').mockRejectedValueOnce(new Error('locked'));
  const store = new ValueStore(storage);
  await expect(store.hydrate()).rejects.toThrow('locked');

  await store.hydrate();

  expect(store.getValue(MAP_STYLE)).toBe('dark');
});
