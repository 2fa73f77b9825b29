import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '../../components/QueryBoundary';
import { createScreenFallback } from '../../components/Screen';
import { useRosterClass } from '../../hooks/queries/useRosterClasses';
import type { MainScreenProps } from '../../navigation/types';
import { ClassEditor } from './ClassEditor';

export function ClassEditorScreen({
  route: { params },
}: MainScreenProps<'ClassEditor'>): ReactElement {
  return params ? (
    <ExistingClassEditor classId={params.classId} />
  ) : (
    <ClassEditor />
  );
}

function ExistingClassEditor({ classId }: { classId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryBoundary
      query={useRosterClass(classId)}
      renderFallback={createScreenFallback(t('classEditor.editClass'))}
    >
      {detail => <ClassEditor detail={detail} />}
    </QueryBoundary>
  );
}
