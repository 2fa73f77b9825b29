import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CLASS_CARD_MIN_WIDTH, ClassCard } from '../../components/ClassCard';
import { ClassGridSkeleton } from '../../components/ClassCard/ClassGridSkeleton';
import { ClassTile } from '../../components/ClassTile';
import { EmptyState } from '../../components/EmptyState';
import { Grid } from '../../components/Grid';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Section } from '../../components/Section';
import { ListSkeleton } from '../../components/Skeleton';
import { TextLink } from '../../components/TextLink';
import { useClasses } from '../../hooks/queries/useClasses';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useLayout } from '../../hooks/useLayout';
import type { ClassOverview } from '../../services/api/schema';
import { formatPercent, joinDetails } from '../../utils/format';
import { listClassesOnWeekday, type ScheduledClass } from './timetable';

function ScheduledClassItem({
  overview,
  startTime,
}: ScheduledClass): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const { schoolClass, studentCount, current } = overview;
  const detail =
    startTime ?? t('classes.studentCount', { count: studentCount });
  const percent = current?.completionPercent ?? null;

  function openClass(): void {
    navigation.navigate('ClassDetail', { classId: schoolClass.id });
  }

  return isWide ? (
    <ClassCard overview={overview} badgeLabel={detail} onPress={openClass} />
  ) : (
    <ListRow
      leading={<ClassTile schoolClass={schoolClass} />}
      title={schoolClass.name}
      subtitle={joinDetails(
        detail,
        percent !== null &&
          t('classes.completionPercent', { percent: formatPercent(percent) }),
      )}
      onPress={openClass}
    />
  );
}

function TodayClasses({
  overviews,
}: {
  overviews: ClassOverview[];
}): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const weekday = useDateFormatter().parse().isoWeekday();
  const items = listClassesOnWeekday(overviews, weekday).map(scheduled => (
    <ScheduledClassItem
      key={`${scheduled.overview.schoolClass.id}:${scheduled.startTime}`}
      {...scheduled}
    />
  ));

  if (overviews.length === 0) {
    return (
      <EmptyState
        isCompact
        icon={UsersRound}
        title={t('classes.empty.title')}
        message={t('classes.empty.message')}
      />
    );
  }
  if (items.length === 0) {
    return (
      <EmptyState
        isCompact
        icon={CalendarCheck}
        title={t('home.noClassesToday')}
        message={t('home.noClassesTodayMessage')}
      />
    );
  }
  return isWide ? (
    <Grid minColumnWidth={CLASS_CARD_MIN_WIDTH}>{items}</Grid>
  ) : (
    <ListCard>{items}</ListCard>
  );
}

export function TodayClassesSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const classesQuery = useClasses();

  return (
    <Section
      title={t('home.todayClasses')}
      trailing={
        <TextLink
          label={t('home.allClasses')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Classes' })}
        />
      }
    >
      <QueryBoundary
        isCompact
        query={classesQuery}
        skeleton={
          isWide ? (
            <ClassGridSkeleton minColumnWidth={CLASS_CARD_MIN_WIDTH} />
          ) : (
            <ListSkeleton rowCount={3} />
          )
        }
      >
        {overviews => <TodayClasses overviews={overviews} />}
      </QueryBoundary>
    </Section>
  );
}
