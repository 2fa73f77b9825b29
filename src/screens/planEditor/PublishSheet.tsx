import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '../../components/FormSheet';
import { Text } from '../../components/Text';
import { usePublishPlan } from '../../hooks/queries/usePlans';
import type { PlanDetail } from '../../services/api/schema';
import { showToast } from '../../store/toastStore';
import { LibrarySwitch } from '../planSharing/LibrarySwitch';

interface PublishSheetProps {
  plan: PlanDetail;
  onClose: () => void;
}

export function PublishSheet({
  plan,
  onClose,
}: PublishSheetProps): ReactElement {
  const { t } = useTranslation();
  const publication = usePublishPlan(plan.id);
  const [isInLibrary, setIsInLibrary] = useState(plan.isInLibrary);
  const isDraft = plan.status === 'draft';

  function publishPlan(): void {
    publication.mutate(
      { version: plan.version, isInLibrary },
      {
        onSuccess: () => {
          showToast(t('planEditor.published'));
          onClose();
        },
      },
    );
  }

  return (
    <FormSheet
      isOpen
      onClose={onClose}
      title={t(
        isDraft ? 'planEditor.publishTitle' : 'planEditor.publishChanges',
      )}
      subtitle={plan.title}
      mutation={publication}
      submitLabel={t('planEditor.publish')}
      onSubmit={publishPlan}
    >
      <Text color="secondaryText">
        {t(
          isDraft
            ? 'planEditor.publishMessage'
            : 'planEditor.publishChangesMessage',
        )}
      </Text>
      <LibrarySwitch isOn={isInLibrary} onChange={setIsInLibrary} />
    </FormSheet>
  );
}
