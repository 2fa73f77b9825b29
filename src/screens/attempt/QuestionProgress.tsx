import type { ReactElement } from 'react';

import { SegmentBar } from '../../components/SegmentBar';
import type { Attempt } from '../../services/api/schema';
import { useTheme } from '../../theme';
import { isAnswered } from '../../utils/questions';

interface QuestionProgressProps {
  attempt: Attempt;
  currentIndex: number;
}

/** One segment per question. The overview gives screen readers the same information. */
export function QuestionProgress({
  attempt: { questions, answers },
  currentIndex,
}: QuestionProgressProps): ReactElement {
  const { colors } = useTheme();
  const segmentColors = questions.map(({ id }, index) => {
    if (index === currentIndex) {
      return colors.accent;
    }
    return isAnswered(answers[id]) ? colors.text : colors.border;
  });
  return <SegmentBar segmentColors={segmentColors} />;
}
