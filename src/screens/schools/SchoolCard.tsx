import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import School from 'lucide-react-native/icons/school';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { IconButton } from '../../components/IconButton';
import { Statistic } from '../../components/Statistic';
import { Tile } from '../../components/Tile';
import { useMembership } from '../../hooks/useSession';
import type { SchoolOverview } from '../../services/api/schema';
import { selectMembership } from '../../store/sessionStore';
import { getStableTone } from '../../theme/tones';
import { DetailCard } from '../roster/DetailCard';
import { formatTimeZone } from './timeZones';

const COUNT_NAMES = ['classCount', 'teacherCount', 'studentCount'] as const;

interface SchoolCardProps {
  school: SchoolOverview;
  onEdit: () => void;
}

export function SchoolCard({ school, onEdit }: SchoolCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const membership = useMembership();

  function openRoster(): void {
    selectMembership(membership.id, school.id);
    navigation.navigate('Tabs', { screen: 'Roster' });
  }

  return (
    <DetailCard
      leading={<Tile icon={School} tone={getStableTone(school.name)} />}
      title={school.name}
      subtitle={formatTimeZone(school.timezone)}
      actions={
        <IconButton
          icon={Pencil}
          label={t('schools.edit', { name: school.name })}
          onPress={onEdit}
        />
      }
    >
      <Columns>
        {COUNT_NAMES.map(countName => (
          <Statistic
            key={countName}
            value={school[countName]}
            label={t(`schools.${countName}`, { count: school[countName] })}
          />
        ))}
      </Columns>
      <Button
        variant="secondary"
        icon={UsersRound}
        label={t('schools.openRoster')}
        onPress={openRoster}
      />
    </DetailCard>
  );
}
