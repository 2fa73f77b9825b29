import Archive from 'lucide-react-native/icons/archive';
import School from 'lucide-react-native/icons/school';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { renderInScrollView } from '../../components/Screen';
import { useRosterClasses } from '../../hooks/queries/useRosterClasses';
import type { RosterClassListItem } from '../../services/api/schema';
import { joinDetails } from '../../utils/format';
import { describeClass, getClassSearchFields } from './rowContent';
import { SearchableList } from './SearchableList';
import { SearchableListSkeleton } from './SearchableListSkeleton';
import type { SelectionProps } from './selection';
import type { ClassTab } from './tabs';

interface ClassListProps extends SelectionProps {
  tab: ClassTab;
  header?: ReactElement;
}

export function ClassList({
  tab,
  header,
  selectedId,
  onSelect,
}: ClassListProps): ReactElement {
  const { t } = useTranslation();
  const isArchived = tab === 'archived';
  const classesQuery = useRosterClasses({ isArchived });

  function renderRow(schoolClass: RosterClassListItem): ReactElement {
    const { id, term, teachers, studentCount } = schoolClass;
    return (
      <ListRow
        {...describeClass(schoolClass)}
        subtitle={joinDetails(
          isArchived
            ? term
            : teachers.map(teacher => teacher.displayName).join(', '),
          t('classes.studentCount', { count: studentCount }),
        )}
        trailing={
          !isArchived &&
          teachers.length === 0 && (
            <Badge tone="amber" label={t('roster.class.noTeacher')} />
          )
        }
        isSelected={id === selectedId}
        onPress={() => onSelect({ kind: 'class', id })}
      />
    );
  }

  return (
    <QueryBoundary
      query={classesQuery}
      skeleton={<SearchableListSkeleton />}
      renderFallback={renderInScrollView}
    >
      {classes => (
        <SearchableList
          tab={tab}
          items={classes}
          getSearchFields={getClassSearchFields}
          renderRow={renderRow}
          emptyIcon={isArchived ? Archive : School}
          header={isArchived ? undefined : header}
        />
      )}
    </QueryBoundary>
  );
}
