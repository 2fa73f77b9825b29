import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '../../../components/FormSheet';
import { Grid } from '../../../components/Grid';
import { PageThumbnail } from '../../../components/PageThumbnail';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useSaveToPlan } from '../../../hooks/queries/useSnapshots';
import type { PlanDetail } from '../../../services/api/schema';
import { hasContent } from '../../../services/whiteboard/operations';
import { WhiteboardWriter } from '../../../services/whiteboard/WhiteboardWriter';
import { showToast } from '../../../store/toastStore';
import { whiteboardSizes } from '../../../theme/whiteboard';
import { toggleItem } from '../../../utils/toggleItem';
import { PlanChoice } from './PlanChoice';

const MAX_NAME_LENGTH = 180;

interface SaveToPlanSheetProps {
  writer: WhiteboardWriter;
  onClose: () => void;
}

export function SaveToPlanSheet({
  writer,
  onClose,
}: SaveToPlanSheetProps): ReactElement {
  const { t } = useTranslation();
  const whiteboard = writer.getWhiteboard();
  const [selectedIndexes, setSelectedIndexes] = useState([
    whiteboard.currentPage,
  ]);
  const [planId, setPlanId] = useState<string | null>();
  const saving = useSaveToPlan(writer);
  const contentIndexes = whiteboard.pages.flatMap((page, index) =>
    hasContent(page) ? [index] : [],
  );
  const name =
    writer.session.title.slice(0, MAX_NAME_LENGTH) || t('whiteboard.title');
  const pages = contentIndexes
    .filter(index => selectedIndexes.includes(index))
    .map(index => ({
      index,
      title: t('whiteboard.save.activityTitle', { name, number: index + 1 }),
    }));

  function reportSuccess(plan: PlanDetail): void {
    showToast(
      t('whiteboard.save.saved', { count: pages.length, title: plan.title }),
    );
    onClose();
  }

  const sheetProps = {
    isOpen: true,
    onClose,
    title: t('whiteboard.save.action'),
  };
  if (contentIndexes.length === 0) {
    return (
      <Sheet {...sheetProps}>
        <Text color="secondaryText">{t('whiteboard.save.nothingToSave')}</Text>
      </Sheet>
    );
  }

  return (
    <FormSheet
      {...sheetProps}
      mutation={saving}
      submitLabel={t('whiteboard.save.confirm', { count: pages.length })}
      isSubmitDisabled={pages.length === 0 || planId === undefined}
      onSubmit={() =>
        saving.mutate(
          { planId: planId ?? null, pages },
          { onSuccess: reportSuccess },
        )
      }
    >
      <Grid minColumnWidth={whiteboardSizes.thumbnailWidth}>
        {contentIndexes.map(index => (
          <PageThumbnail
            key={index}
            role="checkbox"
            page={whiteboard.pages[index]}
            index={index}
            isSelected={selectedIndexes.includes(index)}
            onPress={() =>
              setSelectedIndexes(toggleItem(selectedIndexes, index))
            }
          />
        ))}
      </Grid>
      <PlanChoice planId={planId} onChange={setPlanId} />
    </FormSheet>
  );
}
