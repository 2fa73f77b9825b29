import Columns3 from 'lucide-react-native/icons/columns-3';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { Tile } from '../../components/Tile';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { CodePage } from '../../services/api/schema';
import { listMissingFields } from './columnMapping';
import { ColumnMappingSheet } from './ColumnMappingSheet';
import type { PreviewProps } from './types';

const CODE_PAGES: CodePage[] = [
  'cp1252',
  'macintosh',
  'cp1250',
  'cp1257',
  'cp1251',
  'cp1253',
  'cp1254',
  'cp1255',
  'cp1256',
  'cp874',
  'cp1258',
  'cp936',
  'cp950',
  'cp932',
  'cp949',
];

/** How the file was read: its columns and, unless it is Unicode, its code page. */
export function FileSettings(props: PreviewProps): ReactElement {
  const { preview, options, onChange } = props;
  const { t } = useTranslation();
  const columnSheet = useDisclosure();
  const encodingSheet = useDisclosure();
  const missingFields = listMissingFields(preview.columns, options)
    .map(field => t(`roster.fields.${field}`))
    .join(', ');
  const usedHeaders = preview.columns
    .filter(column => column.fields.length > 0)
    .map(column => column.header)
    .join(', ');

  return (
    <>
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
          onPress={columnSheet.open}
        />
        {preview.encoding && (
          <ListRow
            leading={<Tile icon={Languages} />}
            title={t('rosterImport.encoding.readAs', {
              encoding: t(`rosterImport.encoding.names.${preview.encoding}`),
            })}
            subtitle={t('rosterImport.encoding.hint')}
            onPress={encodingSheet.open}
          />
        )}
      </ListCard>
      {columnSheet.isOpen && (
        <ColumnMappingSheet {...props} onClose={columnSheet.close} />
      )}
      <OptionSheet
        isOpen={encodingSheet.isOpen}
        onClose={encodingSheet.close}
        title={t('rosterImport.encoding.title')}
        options={CODE_PAGES.map(value => ({
          value,
          label: t(`rosterImport.encoding.names.${value}`),
        }))}
        value={preview.encoding ?? undefined}
        onChange={encoding => onChange({ encoding })}
      />
    </>
  );
}
