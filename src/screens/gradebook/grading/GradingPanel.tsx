import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClockPlus from 'lucide-react-native/icons/clock-plus';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { LeaveDialog } from '../../../components/LeaveDialog';
import { Text } from '../../../components/Text';
import { useDisclosure } from '../../../hooks/useDisclosure';
import type { Gradebook } from '../../../services/api/schema';
import { spacing } from '../../../theme';
import {
  type CellSelection,
  findCell,
  findNextToGrade,
  listCellsToGrade,
  type LocatedCell,
} from '../selection';
import type { GradeDraft } from './gradeDraft';
import { OverrideSheet } from './OverrideSheet';
import { SubmissionGrader } from './SubmissionGrader';

interface GradingPanelProps {
  gradebook: Gradebook;
  selection: CellSelection | undefined;
  onSelect: (selection: CellSelection) => void;
}

export function GradingPanel({
  gradebook,
  selection,
  onSelect,
}: GradingPanelProps): ReactElement {
  const { t } = useTranslation();
  // Kept by submission id, so that looking at another cell loses nothing.
  const [drafts, setDrafts] = useState<Partial<Record<string, GradeDraft>>>({});
  const located = findCell(gradebook, selection);
  const submissionId = selection?.submissionId ?? located?.cell.submissionId;

  /** Keeps the draft if it was edited again while `savedDraft` was being sent. */
  function clearSavedDraft(
    id: string,
    savedDraft: GradeDraft | undefined,
  ): void {
    setDrafts(latest =>
      latest[id] === savedDraft ? { ...latest, [id]: undefined } : latest,
    );
  }

  function renderSubmission(
    current: CellSelection & { submissionId: string },
  ): ReactElement {
    const draft = drafts[current.submissionId];
    const next = findNextToGrade(gradebook, current);
    return (
      <SubmissionGrader
        key={current.submissionId}
        submissionId={current.submissionId}
        draft={draft ?? {}}
        onChange={edited =>
          setDrafts(previous => ({
            ...previous,
            [current.submissionId]: edited,
          }))
        }
        onSaved={() => clearSavedDraft(current.submissionId, draft)}
        onSelectAttempt={id => onSelect({ ...current, submissionId: id })}
        onNext={next && (() => onSelect(next))}
      />
    );
  }

  return (
    <>
      {selection && located ? (
        <CellDetails
          located={located}
          toGradeCount={listCellsToGrade(gradebook).length}
        >
          {submissionId
            ? renderSubmission({ ...selection, submissionId })
            : null}
        </CellDetails>
      ) : (
        <EmptyState
          icon={ClipboardCheck}
          title={t('gradebook.noSelection')}
          message={t('gradebook.noSelectionMessage')}
        />
      )}
      <LeaveDialog
        isEnabled={Object.values(drafts).some(Boolean)}

        message={t('gradebook.leaveMessage')}
        stayLabel={t('gradebook.stay')}
      />
    </>
  );
}

interface CellDetailsProps {
  located: LocatedCell;
  toGradeCount: number;
  /** The open submission, or null if the student has none. */
  children: ReactElement | null;
}

function CellDetails({
  located,
  toGradeCount,
  children,
}: CellDetailsProps): ReactElement {
  const { t } = useTranslation();
  const overrideSheet = useDisclosure();
  const { row, column, cell } = located;
  const overrideAction = {
    icon: ClockPlus,
    label: t('gradebook.override.title'),
    onPress: overrideSheet.open,
  };
  const canOverride = row.isEnrolled && !column.isRemoved;
  return (
    <>
      <View style={styles.header}>
        <Avatar name={row.student.displayName} />
        <View style={styles.titles}>
          <Text role="heading" variant="label" numberOfLines={1}>
            {row.student.displayName}
          </Text>
          <Text variant="caption" color="secondaryText" numberOfLines={1}>
            {column.title}
          </Text>
        </View>
        {toGradeCount > 0 && (
          <Badge label={t('gradebook.remaining', { count: toGradeCount })} />
        )}
        {canOverride && children && <IconButton {...overrideAction} />}
      </View>
      {children ?? (
        <ScrollView contentContainerStyle={styles.empty}>
          <EmptyState
            icon={Hourglass}
            title={t(`gradebook.states.${cell.state}`)}
            message={t('gradebook.noAttemptMessage')}
          >
            {canOverride && <Button {...overrideAction} variant="secondary" />}
          </EmptyState>
        </ScrollView>
      )}
      {overrideSheet.isOpen && (
        <OverrideSheet located={located} onClose={overrideSheet.close} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    paddingBottom: spacing.md,
  },
  titles: { flex: 1 },
  empty: { flexGrow: 1 },
});
