import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUnreadCount } from '../../hooks/queries/useNotifications';
import { brandColors, radii, sizes, spacing } from '../../theme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

const MAX_DISPLAYED_COUNT = 9;

export function NotificationBell(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadCount();

  return (
    <View>
      <IconButton
        icon={Bell}
        label={
          count > 0
            ? t('notifications.bell', { count })
            : t('notifications.title')
        }
        onPress={() => navigation.navigate('Inbox')}
      />
      {count > 0 && (
        <View aria-hidden style={styles.count}>
          <Text variant="badge" color="onInverse" allowFontScaling={false}>
            {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  count: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: sizes.icon,
    height: sizes.icon,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: brandColors.live,
    pointerEvents: 'none',
  },
});
