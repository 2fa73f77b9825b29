import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { QueryBoundary } from '../../components/QueryBoundary';
import { renderInScrollView, StackScreen } from '../../components/Screen';
import { useGradebook } from '../../hooks/queries/useGradebook';
import type { MainScreenProps } from '../../navigation/types';
import { radii, sizes, spacing, useTheme } from '../../theme';
import { joinDetails } from '../../utils/format';
import { CellDetails } from './grading/CellDetails';
import { NoSelection } from './grading/NoSelection';
import { OverrideButton } from './grading/OverrideButton';
import { OverrideSheet } from './grading/OverrideSheet';
import { findCell, listCellsToGrade, type LocatedCell } from './selection';

/** One cell as a screen, for windows that are too narrow to show it beside the grid. */
export function GradingScreen({
  route,
  navigation,
}: MainScreenProps<'Grading'>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [overriddenCell, setOverriddenCell] = useState<LocatedCell>();
  const { classId, ...selection } = route.params;
  const query = useGradebook(classId);
  const located = query.data && findCell(query.data, selection);
  const toGradeCount = query.data ? listCellsToGrade(query.data).length : 0;

  return (
    <StackScreen
      title={located?.row.student.displayName ?? t('gradebook.grading')}
      subtitle={joinDetails(
        located?.column.title,
        toGradeCount > 0 && t('gradebook.toGrade', { count: toGradeCount }),
      )}
      actions={
        located?.cell.submissionId ? (
          <OverrideButton
            located={located}
            onPress={() => setOverriddenCell(located)}
          />
        ) : null
      }
    >
      <QueryBoundary query={query} renderFallback={renderInScrollView}>
        {gradebook => (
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
            {located ? (
              <CellDetails
                gradebook={gradebook}
                located={located}
                onSelect={cell => navigation.setParams(cell)}
                onOverride={() => setOverriddenCell(located)}
              />
            ) : (
              <NoSelection />
            )}
          </View>
        )}
      </QueryBoundary>
      {overriddenCell && (
        <OverrideSheet
          located={overriddenCell}
          onClose={() => setOverriddenCell(undefined)}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.readingWidth,
    alignSelf: 'center',
    paddingTop: spacing.lg,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});
