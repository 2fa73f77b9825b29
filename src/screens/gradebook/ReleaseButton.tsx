import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { ListCard } from '../../components/ListCard';
import { OptionRow } from '../../components/OptionRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useReleaseResults } from '../../hooks/queries/useGradebook';
import { useDisclosure } from '../../hooks/useDisclosure';
import type {
  BulkReleaseOutcome,
  Gradebook,
  GradebookColumn,
} from '../../services/api/schema';
import { showToast } from '../../store/toastStore';
import { joinDetails } from '../../utils/format';
import { toggleItem } from '../../utils/toggleItem';

function countReleasable(columns: GradebookColumn[]): number {
  return columns.reduce((count, column) => count + column.releasableCount, 0);
}

function ReleaseSheet({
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
    <Sheet
      isOpen
      onClose={onClose}
      title={t('gradebook.release.title')}
      footer={
        <>
          <ErrorBanner error={release.error} />
          <Button
            variant="accent"
            label={t('gradebook.release.all', { count })}
            isDisabled={count === 0}
            isBusy={release.isPending}
            onPress={() =>
              release.mutate({ assessmentIds }, { onSuccess: reportOutcome })
            }
          />
        </>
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
    </Sheet>
  );
}

export function ReleaseButton({
  gradebook,
}: {
  gradebook: Gradebook;
}): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const count = countReleasable(gradebook.columns);
  return (
    <>
      <Button
        variant="accent"
        label={
          count > 0
            ? t('gradebook.release.all', { count })
            : t('gradebook.release.title')
        }
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <ReleaseSheet gradebook={gradebook} onClose={sheet.close} />
      )}
    </>
  );
}
