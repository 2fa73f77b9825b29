import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Grid } from '../../components/Grid';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Section } from '../../components/Section';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { TextLink } from '../../components/TextLink';
import { useResults } from '../../hooks/queries/useResults';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme';
import { NoResultsState } from './NoResultsState';
import { ScoreMeter } from './ScoreMeter';

const MIN_CARD_WIDTH = 150;

function CardsSkeleton({ cardCount }: { cardCount: number }): ReactElement {
  return (
    <Skeleton>
      <Grid minColumnWidth={MIN_CARD_WIDTH}>
        {Array.from({ length: cardCount }, (_, index) => (
          <Card key={index}>
            <SkeletonBlock width="70%" />
            <SkeletonBlock width="50%" height={spacing.xl} />
            <SkeletonBlock height={spacing.xs} />
          </Card>
        ))}
      </Grid>
    </Skeleton>
  );
}

export function RecentResultsSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useResults();
  const cardCount = useLayout().isTablet ? 4 : 2;
  const hasMore = (query.data?.length ?? 0) > cardCount;
  return (
    <Section
      title={t('assessments.results.recent')}
      trailing={
        hasMore && (
          <TextLink
            label={t('common.seeAll')}
            onPress={() => navigation.navigate('ResultList')}
          />
        )
      }
    >
      <QueryBoundary
        query={query}
        isCompact
        skeleton={<CardsSkeleton cardCount={cardCount} />}
      >
        {results =>
          results.length === 0 ? (
            <NoResultsState isCompact />
          ) : (
            <Grid minColumnWidth={MIN_CARD_WIDTH}>
              {results.slice(0, cardCount).map(result => (
                <Card
                  key={result.id}
                  style={styles.card}
                  onPress={() =>
                    navigation.navigate('Result', { submissionId: result.id })
                  }
                >
                  <Text variant="smallLabel" numberOfLines={1}>
                    {result.title}
                  </Text>
                  <ScoreMeter result={result} variant="subtitle" />
                </Card>
              ))}
            </Grid>
          )
        }
      </QueryBoundary>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
