import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { Field } from '../../../components/Field';
import { FormSheet } from '../../../components/FormSheet';
import { Sheet } from '../../../components/Sheet';
import { useSaveToPlan } from '../../../hooks/queries/useSnapshots';
import type { PlanDetail } from '../../../services/api/schema';
import { hasContent } from '../../../services/whiteboard/operations';
import { WhiteboardWriter } from '../../../services/whiteboard/WhiteboardWriter';
import { showToast } from '../../../store/toastStore';
import { toggleItem } from '../../../utils/toggleItem';
import { PageStrip } from '../PageStrip';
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
  const contentIndexes = whiteboard.pages.flatMap((page, index) =>
    hasContent(page) ? [index] : [],
  );
  const initialIndex = contentIndexes.includes(whiteboard.currentPage)
    ? whiteboard.currentPage
    : (contentIndexes.at(-1) ?? 0);
  const [selectedIndexes, setSelectedIndexes] = useState([initialIndex]);
  const [planId, setPlanId] = useState<string | null>(null);
  const saving = useSaveToPlan(writer);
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
        <EmptyState
          isCompact
          icon={BookmarkPlus}
          title={t('whiteboard.save.empty')}
          message={t('whiteboard.save.emptyMessage')}
        />
      </Sheet>
    );
  }

  return (
    <FormSheet
      {...sheetProps}
      mutation={saving}
      submitLabel={t('whiteboard.save.confirm', { count: pages.length })}
      isSubmitDisabled={pages.length === 0}
      onSubmit={() =>
        saving.mutate({ planId, pages }, { onSuccess: reportSuccess })
      }
    >
      <Field label={t('whiteboard.save.choosePages')}>
        <PageStrip
          pages={whiteboard.pages}
          pageIndex={initialIndex}
          visibleIndexes={contentIndexes}
          checkedIndexes={selectedIndexes}
          onSelectPage={index =>
            setSelectedIndexes(toggleItem(selectedIndexes, index))
          }
        />
      </Field>
      <PlanChoice planId={planId} onChange={setPlanId} />
    </FormSheet>
  );
}
