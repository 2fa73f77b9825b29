import type { ReactElement } from 'react';

import { Card } from '../Card';
import { Text } from '../Text';

/** Stands in for the rows of a section that has none. */
export function HintCard({ message }: { message: string }): ReactElement {
  return (
    <Card>
      <Text variant="caption" color="secondaryText">
        {message}
      </Text>
    </Card>
  );
}
