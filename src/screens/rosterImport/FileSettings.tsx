import Columns3 from 'lucide-react-native/icons/columns-3';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Tile } from '../../components/Tile';
import { listMissingFields } from './columnMapping';
import type { PreviewProps } from './types';

interface FileSettingsProps extends Omit<PreviewProps, 'onChange'> {
  onEditColumns: () => void;
  onEditEncoding: () => void;
}

/** How the file was read: its columns and, unless it is Unicode, its code page. */
export function FileSettings({
  preview,
  options,
  onEditColumns,
  onEditEncoding,
}: FileSettingsProps): ReactElement {
  const { t } = useTranslation();
  const missingFields = listMissingFields(preview.columns, options)
    .map(field => t(`roster.fields.${field}`))
    .join(', ');
  const usedHeaders = preview.columns
    .filter(column => column.fields.length > 0)
    .map(column => column.header)
    .join(', ');

  return (
    <ListCard>
      <ListRow
        leading={
          <Tile icon={Columns3} tone={missingFields ? 'amber' : 'neutral'} />
        }
        title={t('rosterImport.columns.title')}
        subtitle={
          missingFields
            ? t('rosterImport.columns.missing', { fields: missingFields })
            : usedHeaders
        }
        onPress={onEditColumns}
      />
      {preview.encoding && (
        <ListRow
          leading={<Tile icon={Languages} />}
          title={t('rosterImport.encoding.readAs', {
            encoding: t(`rosterImport.encoding.names.${preview.encoding}`),
          })}
          subtitle={t('rosterImport.encoding.hint')}
          onPress={onEditEncoding}
        />
      )}
    </ListCard>
  );
}
