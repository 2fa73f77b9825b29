import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityTile } from '../../../components/ActivityTile';
import { FormSheet } from '../../../components/FormSheet';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { WindowFields } from '../../../components/WindowFields';
import { useSaveWindow } from '../../../hooks/queries/useGradebook';
import { useMembership } from '../../../hooks/useSession';
import type { GradebookColumn } from '../../../services/api/schema';
import { showToast } from '../../../store/toastStore';
import { describeRules } from '../../../utils/describeRules';

interface ColumnSheetProps {
  column: GradebookColumn;
  onClose: () => void;
}

/** Changes an assessment's window for the whole class, and leads to its questions. */
export function ColumnSheet({
  column,
  onClose,
}: ColumnSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [timeWindow, setTimeWindow] = useState({
    opensAt: column.opensAt,
    closesAt: column.closesAt,
  });
  const isOwner = useMembership().id === column.ownerId;
  const save = useSaveWindow(column);

  function openBuilder(): void {
    onClose();
    navigation.navigate('AssessmentBuilder', {
      assessmentId: column.assessmentId,
    });
  }

  function confirmSave(): void {
    showToast(t('gradebook.windowSaved'));
    onClose();
  }

  return (
    <FormSheet
      isOpen
      onClose={onClose}
      title={column.title}
      subtitle={describeRules(column)}
      isDirty={
        timeWindow.opensAt !== column.opensAt ||
        timeWindow.closesAt !== column.closesAt
      }
      mutation={save}
      onSubmit={() => save.mutate(timeWindow, { onSuccess: confirmSave })}
    >
      {isOwner && (
        <ListCard>
          <ListRow
            leading={<ActivityTile type="assessment" />}
            title={t('gradebook.openBuilder')}
            subtitle={t('gradebook.openBuilderHint')}
            onPress={openBuilder}
          />
        </ListCard>
      )}
      <Text role="heading" variant="label">
        {t('gradebook.classWindow')}
      </Text>
      <WindowFields value={timeWindow} onChange={setTimeWindow} />
    </FormSheet>
  );
}
