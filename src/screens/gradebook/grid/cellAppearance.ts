import i18next from 'i18next';

import type { GradebookCell } from '../../../services/api/schema';
import type { Tone } from '../../../theme';
import { formatScorePercent, getScoreTone } from '../../../utils/scores';

interface CellAppearance {
  label: string;
  tone: Tone;
  isFilled: boolean;
}

export function getCellAppearance({
  state,
  percent,
  hasUnseenAnswers,
}: GradebookCell): CellAppearance {
  if (hasUnseenAnswers) {
    return {
      label: i18next.t('gradebook.review'),
      tone: 'indigo',
      isFilled: true,
    };
  }
  if (state === 'graded' || state === 'released') {
    return {
      label: formatScorePercent(percent),
      tone: getScoreTone(percent),
      isFilled: state === 'released',
    };
  }
  const stateName = i18next.t(`gradebook.states.${state}`);
  switch (state) {
    case 'submitted':
      return { label: stateName, tone: 'indigo', isFilled: true };
    case 'inProgress':
      return { label: stateName, tone: 'teal', isFilled: true };
    case 'missing':
      return { label: stateName, tone: 'neutral', isFilled: true };
    case 'notStarted':
    case 'notRequired':
      return { label: stateName, tone: 'neutral', isFilled: false };
  }
}

/** Lists what qualifies the label of `cell`, the most important first. */
export function listCellNotes(
  { state, isLate, override }: GradebookCell,
  isUnsaved: boolean,
): string[] {
  const isBeforeSubmission = state === 'notStarted' || state === 'inProgress';
  return [
    isUnsaved && i18next.t('gradebook.unsaved'),
    isLate && i18next.t('assessments.late'),
    state === 'graded' && i18next.t('gradebook.states.graded'),
    override && isBeforeSubmission && i18next.t('gradebook.extended'),
  ].filter(note => typeof note === 'string');
}
