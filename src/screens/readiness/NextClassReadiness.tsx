import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useClasses } from '../../hooks/queries/useClasses';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { findNextClass } from './nextClass';
import { ReadinessSection } from './ReadinessSection';

/** "Before class" for the teacher's next class, as of the last time that the classes were fetched. */
export function NextClassReadiness(): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const { data: overviews = [], dataUpdatedAt } = useClasses();
  const fetchedAt = dates.parse(new Date(dataUpdatedAt).toISOString());
  const schoolClass = findNextClass(overviews, fetchedAt)?.schoolClass;
  return (
    schoolClass && (
      <ReadinessSection
        schoolClass={schoolClass}
        title={t('readiness.titleForClass', { name: schoolClass.name })}
      />
    )
  );
}
