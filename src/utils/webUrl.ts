import { z } from 'zod';

import { translateIssue } from './validation';

const SCHEME_PATTERN = /^[a-z]+:/i;
// `z.httpUrl` relies on `URL`, and React Native's misreads the host of a URL with "@" in its path.
const WEB_URL_PATTERN =
  /^https?:\/\/([a-z\d-]+\.)+[a-z][a-z\d-]+(:\d{1,4})?([/?#]\S*)?$/i;

const HOSTNAME_PATTERN = /\/\/(?:[^/?#]*@)?([^:/?#]+)/;

export const WEB_URL_INPUT_PROPS = {
  inputMode: 'url',
  autoCapitalize: 'none',
  autoCorrect: false,
  maxLength: 2000,
} as const;

/** Parses an http or https URL as users type it, with or without its scheme. */
export const webUrlSchema = z
  .string()
  .trim()
  .transform(text => (SCHEME_PATTERN.test(text) ? text : `https://${text}`))
  .pipe(
    z
      .string()
      .regex(WEB_URL_PATTERN, translateIssue('common.invalidWebAddress')),
  );

/** React Native's `URL` would return "maths" for https://example.org/@maths. */
export function getHostname(url: string): string {
  return HOSTNAME_PATTERN.exec(url)?.[1] ?? url;
}
