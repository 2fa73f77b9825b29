import { useNavigation } from '@react-navigation/native';
import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Tile } from '../../components/Tile';
import { useAccessCodeHolders } from '../../hooks/queries/useAccessCodes';
import type { RosterParamList } from '../../navigation/groups/rosterScreens';

/** Opens the access codes of `classId`. Renders nothing unless a student has one. */
export function ClassAccessCodesLink({
  classId,
  className,
}: RosterParamList['ClassAccessCodes']): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useAccessCodeHolders(classId).data?.length;
  if (!count) {
    return null;
  }
  return (
    <ListCard>
      <ListRow
        leading={<Tile icon={IdCard} tone="amber" />}
        title={t('accessCodes.title')}
        subtitle={t('accessCodes.summary', { count })}
        onPress={() =>
          navigation.navigate('ClassAccessCodes', { classId, className })
        }
      />
    </ListCard>
  );
}
