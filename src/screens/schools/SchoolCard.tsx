import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import School from 'lucide-react-native/icons/school';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { IconButton } from '../../components/IconButton';
import { Statistic } from '../../components/Statistic';
import { Tile } from '../../components/Tile';
import { TitleBlock } from '../../components/TitleBlock';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useMembership } from '../../hooks/useSession';
import type { SchoolOverview } from '../../services/api/schema';
import { selectMembership } from '../../store/sessionStore';
import { spacing } from '../../theme/metrics';
import { getStableTone } from '../../theme/tones';
import { SchoolSheet } from './SchoolSheet';
import { formatTimeZone } from './timeZones';

const COUNT_NAMES = ['classCount', 'teacherCount', 'studentCount'] as const;

export function SchoolCard({
  school,
}: {
  school: SchoolOverview;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const membership = useMembership();
  const sheet = useDisclosure();

  function openRoster(): void {
    selectMembership(membership.id, school.id);
    navigation.navigate('Tabs', { screen: 'Roster' });
  }

  return (
    <Card>
      <View style={styles.header}>
        <Tile icon={School} tone={getStableTone(school.name)} />
        <TitleBlock
          title={school.name}
          subtitle={formatTimeZone(school.timezone)}
        />
        <IconButton
          icon={Pencil}
          label={t('schools.edit', { name: school.name })}
          onPress={sheet.open}
        />
      </View>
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
      <SchoolSheet
        school={school}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
