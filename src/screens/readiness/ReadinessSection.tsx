import { useNavigation } from '@react-navigation/native';
import BookOpenCheck from 'lucide-react-native/icons/book-open-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Section } from '../../components/Section';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { TextLink } from '../../components/TextLink';
import { useClassReadiness } from '../../hooks/queries/useReadiness';
import type { ClassSummary } from '../../services/api/schema';
import { getSubjectTone, sizes, spacing } from '../../theme';
import { ReadinessCard } from './ReadinessCard';

const skeleton = (
  <Skeleton>
    <Card>
      <SkeletonBlock width="35%" height={spacing.xxl} />
      <SkeletonBlock height={spacing.sm} />
      <SkeletonBlock width="70%" height={spacing.xxl} />
      <SkeletonBlock height={sizes.button} />
    </Card>
  </Skeleton>
);

interface ReadinessSectionProps {
  schoolClass: ClassSummary;
  /** The default is "Before class". */
  title?: string;
}

/** How far `schoolClass` is with the home activities of its current assignment. */
export function ReadinessSection({
  schoolClass,
  title,
}: ReadinessSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section
      title={title ?? t('readiness.title')}
      trailing={
        <TextLink
          label={t('readiness.openInsights')}
          onPress={() =>
            navigation.navigate('ClassReport', { classId: schoolClass.id })
          }
        />
      }
    >
      <QueryBoundary
        isCompact
        query={useClassReadiness(schoolClass.id)}
        skeleton={skeleton}
      >
        {({ current }) =>
          current && current.studentCount > 0 ? (
            <ReadinessCard
              readiness={current}
              tone={getSubjectTone(schoolClass.subject)}
            />
          ) : (
            <EmptyState
              isCompact
              icon={BookOpenCheck}
              title={t('readiness.empty')}
              message={t('readiness.emptyMessage')}
            />
          )
        }
      </QueryBoundary>
    </Section>
  );
}
