import { isAxiosError } from 'axios';

import { zErrorBody } from './generated/zod.gen';

/** The server's error code, `unreachable` when no response arrived, or `unknown`. */
export function getErrorCode(error: unknown): string {
  if (!isAxiosError(error)) return 'unknown';
  if (!error.response) return 'unreachable';
  return zErrorBody.safeParse(error.response.data).data?.code ?? 'unknown';
}

export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}
