import IdCard from 'lucide-react-native/icons/id-card';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import {
  renderInNarrowScrollView,
  ScreenList,
  StackScreen,
} from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAccessCodeHolders } from '../../hooks/queries/useAccessCodes';
import type { MainScreenProps } from '../../navigation/types';
import { AccessCodeSheet } from './AccessCodeSheet';
import { PrintAccessCodesButton } from './PrintAccessCodesButton';

export function ClassAccessCodesScreen({
  route,
}: MainScreenProps<'ClassAccessCodes'>): ReactElement {
  const { classId, className } = route.params;
  const { t } = useTranslation();
  const query = useAccessCodeHolders(classId);
  const [studentId, setStudentId] = useState<string | null>(null);

  return (
    <StackScreen
      title={t('accessCodes.title')}
      subtitle={className}
      mainAction={
        query.data?.length ? (
          <PrintAccessCodesButton classId={classId} variant="accent" />
        ) : null
      }
    >
      <QueryBoundary query={query} renderFallback={renderInNarrowScrollView}>
        {students => (
          <ScreenList
            isNarrow
            items={students}
            getKey={student => student.id}
            header={
              students.length > 0 ? (
                <Text color="secondaryText">{t('accessCodes.guidance')}</Text>
              ) : undefined
            }
            renderRow={student => (
              <ListRow
                leading={<Avatar name={student.displayName} />}
                title={student.displayName}
                onPress={() => setStudentId(student.id)}
              />
            )}
            emptyState={
              <EmptyState
                icon={IdCard}
                title={t('accessCodes.emptyTitle')}
                message={t('accessCodes.emptyMessage')}
              />
            }
          />
        )}
      </QueryBoundary>
      {studentId !== null && (
        <AccessCodeSheet
          studentId={studentId}
          onClose={() => setStudentId(null)}
        />
      )}
    </StackScreen>
  );
}
