import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '../../theme';
import { Text } from '../Text';

interface StatisticProps {
  value: number;
  label: string;
  tone?: Tone;
  isOnInverseSurface?: boolean;
}

/** A large number above its label. */
export function Statistic({
  value,
  label,
  tone,
  isOnInverseSurface = false,
}: StatisticProps): ReactElement {
  return (
    <View accessible>
      <Text
        variant="title"
        color={isOnInverseSurface ? 'onInverse' : 'text'}
        tone={tone}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </Text>
      <Text
        variant="caption"
        color={isOnInverseSurface ? 'secondaryOnInverse' : 'secondaryText'}
        align="center"
      >
        {label}
      </Text>
    </View>
  );
}
