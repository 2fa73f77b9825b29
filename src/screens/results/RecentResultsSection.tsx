import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Grid } from '../../components/Grid';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Section } from '../../components/Section';
import { ListSkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { TextLink } from '../../components/TextLink';
import { useResults } from '../../hooks/queries/useResults';
import { spacing } from '../../theme';
import { NoResultsState } from './NoResultsState';
import { ScoreMeter } from './ScoreMeter';

const RESULT_COUNT = 2;
const MIN_CARD_WIDTH = 150;

export function RecentResultsSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useResults();
  const hasMore = (query.data?.length ?? 0) > RESULT_COUNT;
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
        skeleton={<ListSkeleton rowCount={1} />}
      >
        {results =>
          results.length === 0 ? (
            <NoResultsState isCompact />
          ) : (
            <Grid minColumnWidth={MIN_CARD_WIDTH}>
              {results.slice(0, RESULT_COUNT).map(result => (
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
