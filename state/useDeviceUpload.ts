import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { createSerialQueue } from '@/core/serialQueue';
import { MINUTE_MS } from '@/core/time';

import { useServices } from './services';

export interface UploadStatus {
  hasFailed: boolean;
}

// A slow upload must not overtake the newer one that replaces it.
const runInOrder = createSerialQueue();

/** Uploads `value` when it changes, after a failure, on return to the foreground and after a new registration. */
export function useDeviceUpload<Value>(
  name: string,
  value: Value | null,
  upload: (value: Value) => Promise<unknown>,
): UploadStatus {
  const { session } = useServices();
  const queryClient = useQueryClient();

  const { isError } = useQuery({
    queryKey: ['deviceUpload', name, value],
    queryFn: async ({ signal }) => {
      await runInOrder(async () => value !== null && !signal.aborted && upload(value));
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
  return { hasFailed: isError };
}
