import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import type { Gradebook } from '../../../services/api/schema';
import {
  type CellSelection,
  findCell,
  findNextToGrade,
  listCellsToGrade,
} from '../selection';
import { CellDetails } from './CellDetails';
import { SubmissionGrader } from './SubmissionGrader';

interface GradingPanelProps {
  gradebook: Gradebook;
  selection: CellSelection | undefined;
  onSelect: (selection: CellSelection) => void;
}

export function GradingPanel({
  gradebook,
  selection,
  onSelect,
}: GradingPanelProps): ReactElement {
  const { t } = useTranslation();
  const located = selection && findCell(gradebook, selection);
  if (!located) {
    return (
      <EmptyState
        icon={ClipboardCheck}
        title={t('gradebook.noSelection')}
        message={t('gradebook.noSelectionMessage')}
      />
    );
  }

  const submissionId = selection.submissionId ?? located.cell.submissionId;
  const next = findNextToGrade(gradebook, { ...selection, submissionId });
  return (
    <CellDetails
      located={located}
      toGradeCount={listCellsToGrade(gradebook).length}
    >
      {submissionId ? (
        <SubmissionGrader
          key={submissionId}
          submissionId={submissionId}
          onSelectAttempt={id => onSelect({ ...selection, submissionId: id })}
          onNext={next && (() => onSelect(next))}
        />
      ) : null}
    </CellDetails>
  );
}
