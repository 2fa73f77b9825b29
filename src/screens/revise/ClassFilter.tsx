import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipTabs } from '../../components/ChipTabs';
import { useReviseClasses } from '../../hooks/queries/useRevise';
import type { ClassSummary } from '../../services/api/schema';
import { joinDetails } from '../../utils/format';

const ALL_CLASSES = 'all';

interface ClassFilterProps {
  classId: string | undefined;
  onChange: (classId: string | undefined) => void;
}

/** Returns the subject, or the name and term if it is empty or an earlier class has it too. */
function getClassLabel(
  { id, subject, name, term }: ClassSummary,
  classes: ClassSummary[],
): string {
  const isFirst = classes.find(other => other.subject === subject)?.id === id;
  return subject !== '' && isFirst ? subject : joinDetails(name, term);
}

export function ClassFilter({
  classId,
  onChange,
}: ClassFilterProps): ReactElement | null {
  const { t } = useTranslation();
  const { data: classes = [] } = useReviseClasses();
  if (classes.length === 0) {
    return null;
  }
  return (
    <ChipTabs
      options={[
        { value: ALL_CLASSES, label: t('revise.allClasses') },
        ...classes.map(schoolClass => ({
          value: schoolClass.id,
          label: getClassLabel(schoolClass, classes),
        })),
      ]}
      value={classId ?? ALL_CLASSES}
      onChange={value => onChange(value === ALL_CLASSES ? undefined : value)}
    />
  );
}
