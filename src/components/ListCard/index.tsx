import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';

import { ListCardCell } from './ListCardCell';

interface ListCardProps {
  children: ReactNode;
}

/** A card of a few rows. A list that can grow uses `ScreenList`. */
export function ListCard({ children }: ListCardProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <ListCardCell key={row.key} index={index} rowCount={rows.length}>
          {row}
        </ListCardCell>
      ))}
    </View>
  );
}
