import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { Grid } from '../../../components/Grid';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useSaveToPlan } from '../../../hooks/queries/useSnapshots';
import type { PlanDetail } from '../../../services/api/schema';
import { hasContent } from '../../../services/whiteboard/board';
import { BoardWriter } from '../../../services/whiteboard/BoardWriter';
import { showToast } from '../../../store/toastStore';
import { boardSizes } from '../../../theme/whiteboard';
import { toggleItem } from '../../../utils/toggleItem';
import { PageThumbnail } from '../PageThumbnail';
import { PlanChoice } from './PlanChoice';

const MAX_NAME_LENGTH = 180;

interface SaveToPlanSheetProps {
  writer: BoardWriter;
  onClose: () => void;
}

export function SaveToPlanSheet({
  writer,
  onClose,
}: SaveToPlanSheetProps): ReactElement {
  const { t } = useTranslation();
  const board = writer.getBoard();
  const [selectedIndexes, setSelectedIndexes] = useState([board.currentPage]);
  const [planId, setPlanId] = useState<string | null>();
  const saving = useSaveToPlan(writer);
  const contentIndexes = board.pages.flatMap((page, index) =>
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

  const footer = (
    <>
      <ErrorBanner error={saving.error} />
      <Button
        variant="accent"
        label={t('whiteboard.save.confirm', { count: pages.length })}
        isDisabled={pages.length === 0 || planId === undefined}
        isBusy={saving.isPending}
        onPress={() =>
          saving.mutate(
            { planId: planId ?? null, pages },
            { onSuccess: reportSuccess },
          )
        }
      />
    </>
  );

  return (
    <Sheet {...sheetProps} footer={footer}>
      <Grid minColumnWidth={boardSizes.thumbnailWidth}>
        {contentIndexes.map(index => (
          <PageThumbnail
            key={index}
            role="checkbox"
            page={board.pages[index]}
            index={index}
            isSelected={selectedIndexes.includes(index)}
            onPress={() =>
              setSelectedIndexes(toggleItem(selectedIndexes, index))
            }
          />
        ))}
      </Grid>
      <PlanChoice planId={planId} onChange={setPlanId} />
    </Sheet>
  );
}
