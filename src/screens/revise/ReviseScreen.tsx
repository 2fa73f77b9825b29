import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Download from 'lucide-react-native/icons/download';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { QueryBoundary } from '../../components/QueryBoundary';
import { renderInScrollView, TabScreen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useReviseItems } from '../../hooks/queries/useRevise';
import { useSearchText } from '../../hooks/useSearchText';
import { ClassFilter } from './ClassFilter';
import { ReviseFeed } from './ReviseFeed';
import { ReviseSkeleton } from './ReviseSkeleton';

export function ReviseScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [classId, setClassId] = useState<string>();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const { search, fieldProps } = useSearchText();
  const itemsQuery = useReviseItems({ classId, search });

  function toggleSearch(): void {
    setIsSearchOpen(!isSearchOpen);
    fieldProps.onChangeText('');
  }

  const emptyState =
    search === '' ? (
      <EmptyState
        icon={BookOpen}
        title={t('revise.empty')}
        message={t('revise.emptyMessage')}
      />
    ) : (
      <EmptyState
        icon={SearchX}
        title={t('revise.noMatches')}
        message={t('revise.noMatchesMessage')}
      />
    );

  return (
    <TabScreen
      overline={t('revise.overline')}
      title={t('common.tabs.Revise')}
      actions={
        <>
          <IconButton
            icon={Search}
            label={t('revise.search')}
            isSelected={isSearchOpen}
            onPress={toggleSearch}
          />
          <IconButton
            icon={Download}
            label={t('study.downloads.title')}
            onPress={() => navigation.navigate('Downloads')}
          />
        </>
      }
      toolbar={
        <>
          {isSearchOpen && (
            <SearchField
              autoFocus
              label={t('revise.searchLabel')}
              {...fieldProps}
            />
          )}
          <ClassFilter classId={classId} onChange={setClassId} />
        </>
      }
    >
      <QueryBoundary
        query={itemsQuery}
        skeleton={<ReviseSkeleton />}
        renderFallback={renderInScrollView}
      >
        {items => (
          <ReviseFeed
            items={items}
            search={search}
            pagination={itemsQuery}
            emptyState={emptyState}
          />
        )}
      </QueryBoundary>
    </TabScreen>
  );
}
