import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { FormSheet } from '../../components/FormSheet';
import { ListCard } from '../../components/ListCard';
import { OptionRow } from '../../components/OptionRow';
import { Text } from '../../components/Text';
import { useReleaseResults } from '../../hooks/queries/useGradebook';
import type { BulkReleaseOutcome, Gradebook } from '../../services/api/schema';
import { showToast } from '../../store/toastStore';
import { joinDetails } from '../../utils/format';
import { toggleItem } from '../../utils/toggleItem';
import { useUnsavedCellKeys } from './grading/useGradeDraft';
import {
  countReleasable,
  countUnsavedResults,
  getReleaseLabel,
  hasUnreleasedResults,
} from './release';

export function ReleaseSheet({
  gradebook,
  onClose,
}: {
  gradebook: Gradebook;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const release = useReleaseResults(gradebook.schoolClass.id);
  const columns = gradebook.columns.filter(hasUnreleasedResults);
  const [assessmentIds, setAssessmentIds] = useState(
    columns.map(column => column.assessmentId),
  );
  const selected = columns.filter(column =>
    assessmentIds.includes(column.assessmentId),
  );
  const heldCount = selected.reduce((sum, column) => sum + column.heldCount, 0);
  const unsavedCount = countUnsavedResults(
    gradebook,
    assessmentIds,
    useUnsavedCellKeys(),
  );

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
      submitLabel={getReleaseLabel(selected)}
      isSubmitDisabled={countReleasable(selected) === 0}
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
      {unsavedCount > 0 && (
        <Banner
          tone="amber"
          message={t('gradebook.release.unsaved', { count: unsavedCount })}
        />
      )}
    </FormSheet>
  );
}
