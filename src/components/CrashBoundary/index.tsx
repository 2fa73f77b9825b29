import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { usePlatform } from '../../platform/context';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon={TriangleAlert}
          title={t('common.states.crashed')}
          message={t('common.states.crashedMessage')}
        >
          <Button
            label={t('common.states.reopen')}
            onPress={resetErrorBoundary}
          />
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

export function CrashBoundary({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { crashReporter } = usePlatform();
  return (
    <ErrorBoundary
      FallbackComponent={CrashFallback}
      onError={error => crashReporter.reportError(error)}
    >
      {children}
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
});
