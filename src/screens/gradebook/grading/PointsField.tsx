import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field } from '../../../components/Field';
import { NumberField } from '../../../components/NumberField';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { radii, sizes, spacing, useTheme } from '../../../theme';

const MAX_STEPPED_POINTS = 4;

interface PointsFieldProps {
  value: number | null;
  maxPoints: number;
  hint: string | undefined;
  onChange: (value: number | null) => void;
}

/** Lists every whole number up to a small `maxPoints`, or else none, half and all of it. */
function listPresets(maxPoints: number): number[] {
  if (Number.isInteger(maxPoints) && maxPoints <= MAX_STEPPED_POINTS) {
    return Array.from({ length: maxPoints + 1 }, (_, points) => points);
  }
  return [...new Set([0, Math.round(maxPoints * 50) / 100, maxPoints])];
}

export function PointsField({
  value,
  maxPoints,
  hint,
  onChange,
}: PointsFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const presets = listPresets(maxPoints);
  const [isEditingCustom, setIsEditingCustom] = useState(false);
  const isCustom =
    isEditingCustom || (value !== null && !presets.includes(value));

  function selectPreset(points: number): void {
    setIsEditingCustom(false);
    onChange(points);
  }

  function renderOption(
    label: string,
    isSelected: boolean,
    onPress: () => void,
  ): ReactElement {
    return (
      <Touchable
        key={label}
        role="radio"
        aria-checked={isSelected}
        onPress={onPress}
        style={[
          styles.option,
          isSelected
            ? { backgroundColor: colors.primary, borderColor: colors.primary }
            : { borderColor: colors.controlBorder },
        ]}
      >
        <Text variant="label" color={isSelected ? 'onPrimary' : 'text'}>
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <Field label={t('assessmentBuilder.points')} hint={hint}>
      <View
        role="radiogroup"
        aria-label={t('gradebook.pointsOutOf', { maxPoints })}
        style={styles.options}
      >
        {presets.map(points =>
          renderOption(String(points), !isCustom && points === value, () =>
            selectPreset(points),
          ),
        )}
        {renderOption(t('gradebook.otherPoints'), isCustom, () =>
          setIsEditingCustom(true),
        )}
      </View>
      {isCustom && (
        <NumberField
          isLabelHidden
          autoFocus={isEditingCustom}
          onFocus={() => setIsEditingCustom(true)}
          label={t('gradebook.pointsOutOf', { maxPoints })}
          placeholder={t('gradebook.pointsOutOf', { maxPoints })}
          max={maxPoints}
          decimalPlaces={2}
          initialValue={value}
          onChange={onChange}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.control,
  },
});
