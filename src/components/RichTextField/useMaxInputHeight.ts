import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

/** The safe areas, the header and footer of a sheet or screen, and the toolbar. */
const RESERVED_HEIGHT = 320;
const SMALLEST_INPUT_HEIGHT = 80;

/** Returns the height up to which the input fits above the keyboard together with its toolbar. */
export function useMaxInputHeight(): number {
  const windowHeight = useWindowDimensions().height;
  const keyboardHeight = useKeyboardState(state => state.height);
  return Math.max(
    SMALLEST_INPUT_HEIGHT,
    Math.floor(windowHeight - keyboardHeight - RESERVED_HEIGHT),
  );
}
