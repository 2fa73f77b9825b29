import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import type { Gradebook } from '../../../services/api/schema';
import {
  type CellSelection,
  findNextToGrade,
  type LocatedCell,
} from '../selection';
import { OverrideButton } from './OverrideButton';
import { SubmissionGrader } from './SubmissionGrader';

export interface CellDetailsProps {
  gradebook: Gradebook;
  located: LocatedCell;
  onSelect: (selection: CellSelection) => void;
  onOverride: () => void;
}

/** The selected attempt of a cell, or the reason that it has none. */
export function CellDetails({
  gradebook,
  located,
  onSelect,
  onOverride,
}: CellDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { selection, cell } = located;
  if (!selection.submissionId) {
    return (
      <ScrollView contentContainerStyle={styles.empty}>
        <EmptyState
          icon={Hourglass}
          title={t(`gradebook.states.${cell.state}`)}
          message={t('gradebook.noAttemptMessage')}
        >
          <OverrideButton
            isLabelVisible
            located={located}
            onPress={onOverride}
          />
        </EmptyState>
      </ScrollView>
    );
  }

  const next = findNextToGrade(gradebook, selection);
  return (
    <SubmissionGrader
      key={selection.submissionId}
      submissionId={selection.submissionId}
      onSelectAttempt={submissionId => onSelect({ ...selection, submissionId })}
      onNext={next && (() => onSelect(next))}
    />
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
});
