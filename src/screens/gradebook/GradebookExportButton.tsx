import Share from 'lucide-react-native/icons/share';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AdaptiveButton } from '../../components/AdaptiveButton';
import { useExportGradebook } from '../../hooks/queries/useGradebook';
import { useLayout } from '../../hooks/useLayout';
import type { ClassSummary } from '../../services/api/schema';

export function GradebookExportButton({
  schoolClass,
}: {
  schoolClass: ClassSummary;
}): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { mutate, isPending } = useExportGradebook(schoolClass.id);
  return (
    <AdaptiveButton
      icon={Share}
      label={t('gradebook.export')}
      isLabelVisible={isTablet}
      isBusy={isPending}
      onPress={() => mutate(`${t('gradebook.title')} ${schoolClass.name}.csv`)}
    />
  );
}
