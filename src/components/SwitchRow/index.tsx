import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, useTheme } from '../../theme';
import { ListRow, type ListRowProps } from '../ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'leading' | 'disabled'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({
  isOn,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const indicator = (
    <View
      style={[
        styles.track,
        isOn && styles.trackOn,
        { backgroundColor: isOn ? colors.primary : colors.unchecked },
      ]}
    >
      <View
        style={[
          styles.thumb,
          { backgroundColor: isOn ? colors.iconOnPrimary : colors.onInverse },
        ]}
      />
    </View>
  );
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      indicator={indicator}
      onPress={() => onChange(!isOn)}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: sizes.button, padding: spacing.xs, borderRadius: radii.pill },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: sizes.icon, height: sizes.icon, borderRadius: radii.pill },
});
