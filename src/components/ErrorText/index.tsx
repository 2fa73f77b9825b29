import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Text } from '../Text';

/** An error below a control. iOS has no live regions, so it is announced explicitly. */
export function ErrorText({ message }: { message: string }): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Text role="alert" variant="caption" tone="red">
      {message}
    </Text>
  );
}
