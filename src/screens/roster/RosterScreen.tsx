import { useNavigation } from '@react-navigation/native';
import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipTabs } from '../../components/ChipTabs';
import { EmptyState } from '../../components/EmptyState';
import { ScreenScrollView, TabScreen } from '../../components/Screen';
import { SplitView } from '../../components/SplitView';
import { useActiveSchool } from '../../hooks/useActiveSchool';
import { useLayout } from '../../hooks/useLayout';
import { ClassList } from './ClassList';
import { MemberList } from './MemberList';
import { RosterActions } from './RosterActions';
import { RosterDetail } from './RosterDetail';
import type { RosterSelection, SelectionProps } from './selection';
import { SetupGuide } from './SetupGuide';
import { ROSTER_TABS, type RosterTab } from './tabs';
import { useSetupProgress } from './useSetupProgress';

export function RosterScreen(): ReactElement {
  // The key drops the selection and the search when a group manager switches schools.
  return <SchoolRoster key={useActiveSchool().id} />;
}

function SchoolRoster(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isTablet } = useLayout();
  const progress = useSetupProgress();
  const [tab, setTab] = useState<RosterTab>('classes');
  const [selection, setSelection] = useState<RosterSelection>();

  const selectionProps: SelectionProps = isTablet
    ? { selectedId: selection?.id, onSelect: setSelection }
    : { onSelect: selected => navigation.navigate('RosterDetail', selected) };

  function changeTab(nextTab: RosterTab): void {
    setTab(nextTab);
    setSelection(undefined);
  }

  const guide =
    progress && !progress.isComplete ? (
      <SetupGuide
        progress={progress}
        onOpenInvitations={() => changeTab('invited')}
      />
    ) : undefined;

  const detailPane = selection ? (
    <RosterDetail
      selection={selection}
      onSelect={selectionProps.onSelect}
      onRemoved={() => setSelection(undefined)}
    />
  ) : (
    <ScreenScrollView>
      {guide ?? (
        <EmptyState
          icon={UsersRound}
          title={t('roster.noSelection.title')}
          message={t('roster.noSelection.message')}
        />
      )}
    </ScreenScrollView>
  );

  const list =
    tab === 'classes' || tab === 'archived' ? (
      <ClassList
        key={tab}
        tab={tab}
        header={isTablet ? undefined : guide}
        {...selectionProps}
      />
    ) : (
      <MemberList key={tab} tab={tab} {...selectionProps} />
    );

  return (
    <TabScreen
      title={t('common.tabs.Roster')}
      actions={<RosterActions tab={tab} />}
      toolbar={
        <ChipTabs
          options={ROSTER_TABS.map(value => ({
            value,
            label: t(`roster.tabs.${value}.title`),
          }))}
          value={tab}
          onChange={changeTab}
        />
      }
    >
      {progress?.isEmpty && tab === 'classes' ? (
        <ScreenScrollView isNarrow>
          <EmptyState
            isCompact
            icon={UsersRound}
            title={t('roster.empty.title')}
            message={t('roster.empty.message')}
          />
          {guide}
        </ScreenScrollView>
      ) : (
        <SplitView secondaryPane={detailPane}>{list}</SplitView>
      )}
    </TabScreen>
  );
}
