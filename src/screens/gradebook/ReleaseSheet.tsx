import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { FormSheet } from '../../components/FormSheet';
import { ListCard } from '../../components/ListCard';
import { OptionRow } from '../../components/OptionRow';
import { Text } from '../../components/Text';
import { useReleaseResults } from '../../hooks/queries/useGradebook';
import type {
  BulkReleaseOutcome,
  Gradebook,
  GradebookColumn,
} from '../../services/api/schema';
import { showToast } from '../../store/toastStore';
import { joinDetails } from '../../utils/format';
import { toggleItem } from '../../utils/toggleItem';

export function countReleasable(columns: GradebookColumn[]): number {
  return columns.reduce((count, column) => count + column.releasableCount, 0);
}

export function ReleaseSheet({
  gradebook,
  onClose,
}: {
  gradebook: Gradebook;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const release = useReleaseResults(gradebook.schoolClass.id);
  const columns = gradebook.columns.filter(
    column => column.releasableCount + column.heldCount > 0,
  );
  const [assessmentIds, setAssessmentIds] = useState(
    columns.map(column => column.assessmentId),
  );
  const selected = columns.filter(column =>
    assessmentIds.includes(column.assessmentId),
  );
  const count = countReleasable(selected);
  const heldCount = selected.reduce((sum, column) => sum + column.heldCount, 0);

  function reportOutcome({
    releasedCount,
    skippedCount,
  }: BulkReleaseOutcome): void {
    showToast(
      joinDetails(
        t('gradebook.release.done', { count: releasedCount }),
        skippedCount > 0 &&
          t('gradebook.release.skipped', { count: skippedCount }),
      ),
    );
    onClose();
  }

  return (
    <FormSheet
      isOpen
      onClose={onClose}
      title={t('gradebook.release.title')}
      mutation={release}
      submitLabel={t('gradebook.release.all', { count })}
      isSubmitDisabled={count === 0}
      onSubmit={() =>
        release.mutate({ assessmentIds }, { onSuccess: reportOutcome })
      }
    >
      <Text color="secondaryText">{t('gradebook.release.message')}</Text>
      <ListCard>
        {columns.map(column => (
          <OptionRow
            key={column.assessmentId}
            role="checkbox"
            title={column.title}
            subtitle={t('gradebook.release.ready', {
              count: column.releasableCount,
            })}
            isSelected={selected.includes(column)}
            onPress={() =>
              setAssessmentIds(toggleItem(assessmentIds, column.assessmentId))
            }
          />
        ))}
      </ListCard>
      {heldCount > 0 && (
        <Banner
          tone="amber"
          message={t('gradebook.release.held', { count: heldCount })}
        />
      )}
    </FormSheet>
  );
}
