import { z } from 'zod';

import { translateIssue } from './validation';

const SCHEME_PATTERN = /^[a-z]+:/i;

export const WEB_URL_INPUT_PROPS = {
  inputMode: 'url',
  autoCapitalize: 'none',
  autoCorrect: false,
  maxLength: 2000,
} as const;

/** Parses an http or https URL as people type it, with or without its scheme. */
export const webUrlSchema = z
  .string()
  .trim()
  .transform(text => (SCHEME_PATTERN.test(text) ? text : `https://${text}`))
  .pipe(z.httpUrl(translateIssue('common.invalidWebAddress')));
