import i18next, { type ParseKeys } from 'i18next';

import { toApiError } from '../api/errors';
import { en } from './en';

/** The user's text for an error. Each area lists its codes under `errors` in its translations. */
export function getErrorMessage(error: unknown): string {
  const { code } = toApiError(error);
  const key = Object.keys(en)
    .map(area => `${area}.errors.${code}`)
    .find(candidate => i18next.exists(candidate));
  return i18next.t((key ?? 'common.errors.unknown') as ParseKeys);
}
