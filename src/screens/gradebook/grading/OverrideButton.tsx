import ClockPlus from 'lucide-react-native/icons/clock-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AdaptiveButton } from '../../../components/AdaptiveButton';
import type { LocatedCell } from '../selection';

interface OverrideButtonProps {
  located: LocatedCell;
  isLabelVisible?: boolean;
  onPress: () => void;
}

/** Renders nothing for a former student or a removed assessment. */
export function OverrideButton({
  located: { row, column },
  isLabelVisible = false,
  onPress,
}: OverrideButtonProps): ReactElement | null {
  const { t } = useTranslation();
  if (!row.isEnrolled || column.isRemoved) {
    return null;
  }
  return (
    <AdaptiveButton
      icon={ClockPlus}
      label={t('gradebook.override.title')}
      isLabelVisible={isLabelVisible}
      onPress={onPress}
    />
  );
}
