import type { ReactElement } from 'react';

import { getStableTone } from '../../theme';
import { getInitials } from '../../utils/format';
import { Tile } from '../Tile';

interface AvatarProps {
  name: string;
  size?: number;
}

export function Avatar({ name, size = 36 }: AvatarProps): ReactElement {
  return (
    <Tile
      label={getInitials(name)}
      tone={getStableTone(name)}
      size={size}
      isRound
    />
  );
}
