import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useLayout } from '../../hooks/useLayout';
import { useMembership } from '../../hooks/useSession';
import { sizes } from '../../theme';

export function ProfileCard(): ReactElement {
  const { t } = useTranslation();
  const { displayName, email, role } = useMembership();
  const { hasLargeText } = useLayout();
  return (
    <Card style={styles.card}>
      {!hasLargeText && <Avatar name={displayName} size={sizes.field} />}
      <View style={styles.details}>
        <Text role="heading" variant="heading">
          {displayName}
        </Text>
        <Text variant="smallLabel">{t(`common.roles.${role}`)}</Text>
        {email !== null && (
          <Text variant="caption" color="secondaryText">
            {email}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  details: { flex: 1 },
});
