import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '../../components/QueryBoundary';
import {
  renderInNarrowScrollView,
  ScreenList,
  StackScreen,
} from '../../components/Screen';
import { useResults } from '../../hooks/queries/useResults';
import { NoResultsState } from './NoResultsState';
import { ResultRow } from './ResultRow';

export function ResultListScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useResults();
  return (
    <StackScreen title={t('assessments.results.title')}>
      <QueryBoundary query={query} renderFallback={renderInNarrowScrollView}>
        {results => (
          <ScreenList
            isNarrow
            items={results}
            getKey={result => result.id}
            renderRow={result => <ResultRow result={result} />}
            emptyState={<NoResultsState />}
            pagination={query}
          />
        )}
      </QueryBoundary>
    </StackScreen>
  );
}
