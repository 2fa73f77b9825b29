import type { ReactElement } from 'react';

import type { ClassSummary } from '../../services/api/schema';
import { getSubjectTone } from '../../theme';
import { getInitials } from '../../utils/format';
import { Tile } from '../Tile';

/** Matches the "8A" of "8A", "Maths 8A" and "MAT-8A". */
const GRADE_AND_SECTION = /\d{1,2}[a-z]?\b/i;

interface ClassTileProps {
  schoolClass: Pick<ClassSummary, 'code' | 'subject'>;
}

export function ClassTile({
  schoolClass: { code, subject },
}: ClassTileProps): ReactElement {
  const label = GRADE_AND_SECTION.exec(code)?.[0] ?? getInitials(code);
  return <Tile label={label} tone={getSubjectTone(subject)} />;
}
