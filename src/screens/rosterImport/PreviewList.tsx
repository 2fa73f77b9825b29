import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipTabs } from '../../components/ChipTabs';
import { EmptyState } from '../../components/EmptyState';
import { ScreenList, ScreenScrollView } from '../../components/Screen';
import { SplitView } from '../../components/SplitView';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useLayout } from '../../hooks/useLayout';
import type { PreviewRow, RowCorrection } from '../../services/api/schema';
import { spacing } from '../../theme';
import { ColumnMappingSheet } from './ColumnMappingSheet';
import { EncodingSheet } from './EncodingSheet';
import { FileSettings } from './FileSettings';
import { PreviewListRow } from './PreviewListRow';
import { RepeatedNamesSheet } from './RepeatedNamesSheet';
import { Resolutions } from './Resolutions';
import { RowCorrectionSheet } from './RowCorrectionSheet';
import { SummaryCard } from './SummaryCard';
import type { PreviewProps } from './types';

type RowFilter = 'all' | 'rejected';

export function PreviewList(props: PreviewProps): ReactElement {
  const { preview, options, onChange } = props;
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const [filter, setFilter] = useState<RowFilter>('all');
  const [editedRow, setEditedRow] = useState<PreviewRow>();
  // Rotation unmounts the `overview` in `header`, so it cannot own its sheets.
  const repeatedNamesSheet = useDisclosure();
  const columnSheet = useDisclosure();
  const encodingSheet = useDisclosure();
  const rowsByFilter = {
    all: preview.rows,
    rejected: preview.rows.filter(row => row.outcome === 'rejected'),
  };

  function saveCorrection(correction: RowCorrection): void {
    const others =
      options.corrections?.filter(
        other => other.lineNumber !== correction.lineNumber,
      ) ?? [];
    onChange({ corrections: [...others, correction] });
    setEditedRow(undefined);
  }

  const overview = (
    <View style={styles.stack}>
      <SummaryCard summary={preview.summary} />
      <Resolutions {...props} onOpenRepeatedNames={repeatedNamesSheet.open} />
      <FileSettings
        preview={preview}
        options={options}
        onEditColumns={columnSheet.open}
        onEditEncoding={encodingSheet.open}
      />
    </View>
  );
  const header = (
    <View style={styles.stack}>
      {!isTablet && overview}
      <ChipTabs
        options={(['all', 'rejected'] as const).map(value => ({
          value,
          label: t(`rosterImport.preview.filters.${value}`, {
            count: rowsByFilter[value].length,
          }),
        }))}
        value={filter}
        onChange={setFilter}
      />
    </View>
  );

  return (
    <SplitView
      secondaryPane={
        <ScreenScrollView isRefreshable={false}>{overview}</ScreenScrollView>
      }
    >
      <ScreenList
        isRefreshable={false}
        header={header}
        items={rowsByFilter[filter]}
        getKey={row => String(row.lineNumber)}
        renderRow={row => (
          <PreviewListRow row={row} onPress={() => setEditedRow(row)} />
        )}
        emptyState={
          <EmptyState
            isCompact
            icon={CircleCheck}
            title={t('rosterImport.preview.noErrors')}
            message={t('rosterImport.preview.noErrorsMessage')}
          />
        }
      />
      {repeatedNamesSheet.isOpen && (
        <RepeatedNamesSheet {...props} onClose={repeatedNamesSheet.close} />
      )}
      {columnSheet.isOpen && (
        <ColumnMappingSheet {...props} onClose={columnSheet.close} />
      )}
      {encodingSheet.isOpen && (
        <EncodingSheet {...props} onClose={encodingSheet.close} />
      )}
      {editedRow && (
        <RowCorrectionSheet
          row={editedRow}
          onSave={saveCorrection}
          onClose={() => setEditedRow(undefined)}
        />
      )}
    </SplitView>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
});
