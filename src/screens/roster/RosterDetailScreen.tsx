import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '../../components/Screen';
import { useActiveSchool } from '../../hooks/useActiveSchool';
import type { MainScreenProps } from '../../navigation/types';
import { RosterDetail } from './RosterDetail';

export function RosterDetailScreen({
  navigation,
  route,
}: MainScreenProps<'RosterDetail'>): ReactElement {
  const { t } = useTranslation();
  const school = useActiveSchool();
  return (
    <StackScreen
      title={t(`roster.${route.params.kind}.title`)}
      subtitle={school.name}
    >
      <RosterDetail
        selection={route.params}
        onSelect={selection => navigation.push('RosterDetail', selection)}
        onRemoved={() => navigation.goBack()}
      />
    </StackScreen>
  );
}
