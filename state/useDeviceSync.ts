import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { updateDeviceLocale } from '@/core/api/generated';
import { uploadFix } from '@/core/location/uploadFix';
import { MINUTE_MS } from '@/core/time';

import { useLocale } from './locale';
import { useDeviceLocation } from './location/deviceLocation';
import { useServices } from './services';

/** Uploads `value` when it changes, after a failure, on return to the foreground and after a new registration. */
export function useDeviceUpload<Value>(
  name: string,
  value: Value | null,
  upload: (value: Value) => Promise<unknown>,
): void {
  const { session } = useServices();
  const queryClient = useQueryClient();

  useQuery({
    queryKey: ['deviceUpload', name, value],
    queryFn: async () => {
      if (value !== null) await upload(value);
      return null;
    },
    gcTime: 0,
    refetchInterval: ({ state }) => (state.error ? MINUTE_MS : false),
  });

  useEffect(
    () =>
      session.subscribeToRegistration(() => void queryClient.invalidateQueries({ queryKey: ['deviceUpload', name] })),
    [session, queryClient, name],
  );
}

/** Keeps the server's copy of the fix and the locale current, since alerts depend on both. */
export function useDeviceSync(): void {
  const { apiClient: client } = useServices();
  useDeviceUpload('fix', useDeviceLocation().fix, (fix) => uploadFix(client, fix));
  useDeviceUpload('locale', useLocale(), (body) => updateDeviceLocale({ client, body }));
}
