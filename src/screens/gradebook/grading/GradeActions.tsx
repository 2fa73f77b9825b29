import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { useSaveGrades } from '../../../hooks/queries/useReviews';
import type { SubmissionReview } from '../../../services/api/schema';
import { showToast } from '../../../store/toastStore';
import { spacing } from '../../../theme';
import { buildGradeSave, calculateScore, type GradeDraft } from './gradeDraft';

interface GradeActionsProps {
  review: SubmissionReview;
  draft: GradeDraft;
  onSaved: () => void;
  onNext: (() => void) | undefined;
}

export function GradeActions({
  review,
  draft,
  onSaved,
  onNext,
}: GradeActionsProps): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, variables, error } = useSaveGrades(review.id);
  const isGraded = calculateScore(review.items, draft) !== null;

  function confirmSave(isReleased: boolean): void {
    const name = review.student.displayName;
    if (isReleased) {
      showToast(t('gradebook.release.doneFor', { name }));
    } else if (!onNext) {
      showToast(t('gradebook.savedFor', { name }));
    }
    onNext?.();
  }

  function saveGrades(shouldRelease: boolean): void {
    mutate(
      { save: buildGradeSave(review, draft), shouldRelease, onSaved },
      { onSuccess: () => confirmSave(shouldRelease) },
    );
  }

  return (
    <>
      <ErrorBanner error={error} />
      <View style={styles.row}>
        {review.status !== 'released' && (
          <Button
            variant="secondary"
            label={t('gradebook.release.one')}
            isDisabled={!isGraded || isPending}
            isBusy={isPending && variables.shouldRelease}
            onPress={() => saveGrades(true)}
          />
        )}
        <Button
          label={t(onNext ? 'gradebook.saveAndNext' : 'common.save')}
          isDisabled={isPending}
          isBusy={isPending && !variables.shouldRelease}
          onPress={() => saveGrades(false)}
          style={styles.save}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  save: { flex: 1 },
});
