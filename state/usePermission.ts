import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { Linking } from 'react-native';

import type { PermissionService, PermissionState } from '@/core/permissions';

export interface Permission {
  /** Undefined until the system has answered. */
  state: PermissionState | undefined;
  /** Shows the system's prompt, or opens the system settings when it no longer prompts. */
  requestPermission(): Promise<void>;
}

/** Reads the permission again whenever the app returns to the foreground. `name` identifies `service`. */
export function usePermission(name: string, service: PermissionService): Permission {
  const queryClient = useQueryClient();
  const { data: state } = useQuery({ queryKey: ['permission', name], queryFn: () => service.getPermission() });

  const requestPermission = useCallback(async () => {
    if (state === 'denied') return Linking.openSettings();
    queryClient.setQueryData(['permission', name], await service.requestPermission());
    // One request can grant several permissions: background location includes foreground location.
    void queryClient.invalidateQueries({ queryKey: ['permission'], predicate: ({ queryKey }) => queryKey[1] !== name });
  }, [state, queryClient, name, service]);

  return { state, requestPermission };
}
