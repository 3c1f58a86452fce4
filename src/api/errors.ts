import { isAxiosError } from 'axios';

export interface ApiError {
  /** Null when no response arrived. */
  status: number | null;
  code: string;
  fields?: Record<string, string>;
}

export const NETWORK_ERROR: ApiError = { status: null, code: 'network' };

export function toApiError(error: unknown): ApiError {
  if (isAxiosError(error)) {
    if (!error.response) {
      return NETWORK_ERROR;
    }
    const { status, data } = error.response;
    return { status, code: data?.code ?? 'unknown', fields: data?.fields };
  }
  const isApiError =
    typeof error === 'object' && error !== null && 'status' in error && 'code' in error;
  return isApiError ? (error as ApiError) : { status: null, code: 'unknown' };
}

export function isNetworkError(error: unknown): boolean {
  return toApiError(error).code === NETWORK_ERROR.code;
}

/** The record was deleted or the user lost access, so a cached copy must not be shown. */
export function isAccessError(error: unknown): boolean {
  const { status } = toApiError(error);
  return status === 403 || status === 404;
}
