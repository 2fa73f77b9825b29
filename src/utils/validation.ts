import i18next, { type ParseKeys } from 'i18next';
import { z } from 'zod';

/** Returns zod options that translate `key` at validation time, in the language of that moment. */
export function translateIssue(key: ParseKeys): { error: () => string } {
  return { error: () => i18next.t(key) };
}

export const emailSchema = z
  .string()
  .trim()
  .pipe(z.email(translateIssue('common.invalidEmail')));
