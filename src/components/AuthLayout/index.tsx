import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../theme';
import { FormScrollView } from '../FormScrollView';
import { HeaderGradient } from '../HeaderGradient';
import { IconButton } from '../IconButton';

interface AuthLayoutProps {
  hasBackButton?: boolean;
  /** Shown at the top, after the back button. */
  header?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export function AuthLayout({
  hasBackButton = false,
  header,
  footer,
  children,
}: AuthLayoutProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.screen}>
      <HeaderGradient />
      <SafeAreaView style={styles.screen}>
        <FormScrollView contentContainerStyle={styles.page}>
          <View style={styles.header}>
            {hasBackButton && (
              <IconButton
                icon={ArrowLeft}
                label={t('common.back')}
                onPress={() => navigation.goBack()}
              />
            )}
            {header}
          </View>
          <View style={[styles.column, styles.content]}>{children}</View>
          <View style={[styles.column, styles.footer]}>{footer}</View>
        </FormScrollView>
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  page: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
  },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
  },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.authColumnWidth,
  },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  footer: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
