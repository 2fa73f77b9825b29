import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { TitleBlock } from '../../components/TitleBlock';
import { useMembership } from '../../hooks/useSession';
import { sizes } from '../../theme';
import { joinDetails } from '../../utils/format';

export function ProfileCard(): ReactElement {
  const { t } = useTranslation();
  const { displayName, email, role } = useMembership();
  return (
    <Card style={styles.card}>
      <Avatar name={displayName} size={sizes.field} />
      <TitleBlock
        title={displayName}
        subtitle={joinDetails(t(`common.roles.${role}`), email)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
});
