import i18next from 'i18next';

import { en } from '../locales/en';
import { ApiError } from '../services/api/ApiError';

/** Looks `code` up under `errors` in every locale file. */
export function translateErrorCode(code: string): string {
  const keys = Object.keys(en).map(area => `${area}.errors.${code}`);
  return i18next.t(keys, { defaultValue: i18next.t('common.errors.unknown') });
}

export function getErrorMessage(error: unknown): string {
  return translateErrorCode(error instanceof ApiError ? error.code : 'unknown');
}
