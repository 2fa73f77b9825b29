import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HintCard } from '../../components/HintCard';
import { QueryBoundary } from '../../components/QueryBoundary';
import { RowSection } from '../../components/RowSection';
import { renderInNarrowScrollView, ScreenList } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useRosterClass } from '../../hooks/queries/useRosterClasses';
import type {
  MemberSummary,
  RosterClassDetail,
} from '../../services/api/schema';
import { spacing } from '../../theme';
import { SlotGroupRow } from '../classEditor/SlotGroupRow';
import { getSlotGroupKey, groupSlots } from '../classEditor/slotGroups';
import { ClassSummaryCard } from './ClassSummaryCard';
import { DetailSkeleton } from './DetailSkeleton';
import { isStudent, isTeacher } from './memberFilters';
import { MemberRow } from './MemberRow';
import type { SelectionProps } from './selection';

interface ClassPaneProps extends Pick<SelectionProps, 'onSelect'> {
  classId: string;
}

export function ClassPane({ classId, onSelect }: ClassPaneProps): ReactElement {
  const { t } = useTranslation();
  const classQuery = useRosterClass(classId);

  function renderMember(member: MemberSummary): ReactElement {
    return <MemberRow key={member.id} member={member} onSelect={onSelect} />;
  }

  function renderHeader({
    schoolClass,
    timetable,
    members,
  }: RosterClassDetail): ReactElement {
    const teachers = members.filter(isTeacher);
    return (
      <View style={styles.header}>
        <ClassSummaryCard schoolClass={schoolClass} onSelect={onSelect} />
        <RowSection
          title={t('roster.tabs.teachers.title')}
          emptyMessage={t('classEditor.teachers.empty')}
        >
          {teachers.map(renderMember)}
        </RowSection>
        <RowSection
          title={t('classEditor.timetable.title')}
          emptyMessage={t('classEditor.timetable.empty')}
        >
          {groupSlots(timetable).map(slotGroup => (
            <SlotGroupRow
              key={getSlotGroupKey(slotGroup)}
              slotGroup={slotGroup}
            />
          ))}
        </RowSection>
        <Section
          title={t('classes.studentCount', {
            count: members.length - teachers.length,
          })}
        />
      </View>
    );
  }

  return (
    <QueryBoundary
      query={classQuery}
      skeleton={<DetailSkeleton />}
      renderFallback={renderInNarrowScrollView}
    >
      {detail => (
        <ScreenList
          isNarrow
          header={renderHeader(detail)}
          items={detail.members.filter(isStudent)}
          getKey={student => student.id}
          renderRow={renderMember}
          emptyState={<HintCard message={t('classEditor.students.empty')} />}
        />
      )}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xl },
});
