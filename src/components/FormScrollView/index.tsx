import type { ComponentProps, ReactElement } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useLayout } from '../../hooks/useLayout';
import { sizes, spacing } from '../../theme';

/** The gap between the focused field and the keyboard, for the field's error and a footer. */
const KEYBOARD_OFFSET = 3 * sizes.button;

/** Keeps the focused field above the keyboard. */
export function FormScrollView(
  props: ComponentProps<typeof KeyboardAwareScrollView>,
): ReactElement {
  const { isShort } = useLayout();
  return (
    <KeyboardAwareScrollView
      bottomOffset={isShort ? spacing.sm : KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      // On an iPhone, number pads and multiline fields have no key that dismisses the keyboard.
      keyboardDismissMode="interactive"
      {...props}
    />
  );
}
