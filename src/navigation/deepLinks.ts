import { navigateWhenReady } from '../store/navigationStore';

export interface DeepLink {
  kind: 'emailToken' | 'accessCode';
  secret: string;
}

// Older printouts have `cards` in place of `access-codes`, and their codes remain valid.
const DEEP_LINK_PATTERN =
  /^sunslate:\/\/(links|access-codes|cards)\/([\w-]{1,60})$/;

/** Returns null for any other URL, such as `sunslate://`, which only opens the app. */
function parseDeepLink(url: string): DeepLink | null {
  const [, path, secret] = DEEP_LINK_PATTERN.exec(url) ?? [];
  if (!secret) {
    return null;
  }
  return { kind: path === 'links' ? 'emailToken' : 'accessCode', secret };
}

/**
 * Opens `url` once. React Navigation's `linking` would replay the link that started the app in
 * every new container, and so sign a student in again straight after their sign-out.
 */
export function openDeepLink(url: string): void {
  const link = parseDeepLink(url);
  if (link) {
    navigateWhenReady('DeepLink', link);
  }
}
