import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import { z } from 'zod';

import { translateIssue } from './validation';

const MIN_PASSWORD_LENGTH = 8;

export const nameSchema = z
  .string()
  .trim()
  .min(1, translateIssue('auth.nameRequired'));

export const currentPasswordSchema = z
  .string()
  .min(1, translateIssue('auth.signIn.passwordRequired'));

export const newPasswordSchema = z.string().refine(
  // The server counts code points, and `length` counts UTF-16 units.
  password => [...password].length >= MIN_PASSWORD_LENGTH,
  translateIssue('auth.passwordTooShort'),
);

export const NAME_INPUT_PROPS = {
  autoCapitalize: 'words',
  autoCorrect: false,
  maxLength: 120,
} as const;

export const EMAIL_INPUT_PROPS = {
  icon: Mail,
  inputMode: 'email',
  autoComplete: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
  maxLength: 254,
} as const;

export const PASSWORD_INPUT_PROPS = {
  icon: Lock,
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoCorrect: false,
  maxLength: 200,
} as const;
