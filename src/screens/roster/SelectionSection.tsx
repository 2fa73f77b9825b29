import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { QueryBoundary, type QueryState } from '../../components/QueryBoundary';
import { RowSection } from '../../components/RowSection';
import { Sheet } from '../../components/Sheet';
import { useDisclosure } from '../../hooks/useDisclosure';
import { joinDetails } from '../../utils/format';
import { Checklist, type ChecklistProps } from './Checklist';

/** The section is not virtualised, so further items appear only in the sheet. */
const MAX_ROW_COUNT = 60;

interface SelectionSectionProps<Item, Option> extends Omit<
  ChecklistProps<Item, Option>,
  'options'
> {
  emptyMessage: string;
  optionsQuery: QueryState<Option[]>;
}

/** Lists the chosen classes, teachers or students of a form, and opens a sheet to choose more. */
export function SelectionSection<
  Item extends { id: string },
  Option extends Item,
>({
  emptyMessage,
  optionsQuery,
  ...checklistProps
}: SelectionSectionProps<Item, Option>): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const { kind, selectedItems, describeItem, onChange } = checklistProps;
  const chooseLabel = t(`roster.selection.${kind}`);

  function renderRow(item: Item): ReactElement {
    const content = describeItem(item);
    const removeButton = (
      <IconButton
        variant="plain"
        icon={X}
        label={t('roster.selection.remove', { name: content.title })}
        onPress={() => onChange(selectedItems.filter(other => other !== item))}
      />
    );
    return <ListRow key={item.id} {...content} action={removeButton} />;
  }

  const rows = selectedItems.slice(0, MAX_ROW_COUNT).map(renderRow);
  if (selectedItems.length > MAX_ROW_COUNT) {
    const count = selectedItems.length - MAX_ROW_COUNT;
    rows.push(
      <ListRow
        key="more"
        title={t('roster.selection.more', { count })}
        onPress={sheet.open}
      />,
    );
  }

  return (
    <>
      <RowSection
        title={joinDetails(
          t(`roster.tabs.${kind}.title`),
          selectedItems.length > 0 && String(selectedItems.length),
        )}
        emptyMessage={emptyMessage}
        trailing={
          <IconButton icon={Plus} label={chooseLabel} onPress={sheet.open} />
        }
      >
        {rows}
      </RowSection>
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        isScrollable={false}
        title={chooseLabel}
        footer={<Button label={t('common.done')} onPress={sheet.close} />}
      >
        <QueryBoundary isCompact query={optionsQuery}>
          {options => <Checklist {...checklistProps} options={options} />}
        </QueryBoundary>
      </Sheet>
    </>
  );
}
