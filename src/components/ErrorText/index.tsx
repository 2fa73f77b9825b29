import type { ReactElement } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Text } from '../Text';

/** An error below a control. iOS has no live regions, so it is announced explicitly. */
export function ErrorText({ message }: { message: string }): ReactElement {
  useAnnouncement(message);

  return (
    <Text role="alert" variant="caption" tone="red">
      {message}
    </Text>
  );
}
