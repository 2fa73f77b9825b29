import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StackScreen } from '../../components/Screen';
import type { MainScreenProps } from '../../navigation/types';
import { radii, sizes, useTheme } from '../../theme';
import { GradebookBoundary } from './GradebookBoundary';
import { GradingPanel } from './grading/GradingPanel';

/** The grading panel as a screen, for windows that are too narrow to show it beside the grid. */
export function GradingScreen({
  route,
  navigation,
}: MainScreenProps<'Grading'>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { classId, ...selection } = route.params;
  return (
    <GradebookBoundary classId={classId}>
      {gradebook => (
        <StackScreen
          title={t('gradebook.grading')}
          subtitle={gradebook.schoolClass.name}
        >
          <View
            style={[
              styles.panel,
              {
                backgroundColor: colors.surface,
                borderColor: colors.border,
                paddingBottom: insets.bottom,
              },
            ]}
          >
            <GradingPanel
              gradebook={gradebook}
              selection={selection}
              onSelect={cell => navigation.setParams(cell)}
            />
          </View>
        </StackScreen>
      )}
    </GradebookBoundary>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.readingWidth,
    alignSelf: 'center',
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});
