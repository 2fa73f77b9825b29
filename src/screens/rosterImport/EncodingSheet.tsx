import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '../../components/OptionSheet';
import type { CodePage } from '../../services/api/schema';
import type { PreviewSheetProps } from './types';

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

export function EncodingSheet({
  preview,
  onChange,
  onClose,
}: PreviewSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <OptionSheet
      isOpen
      onClose={onClose}
      title={t('rosterImport.encoding.title')}
      options={CODE_PAGES.map(value => ({
        value,
        label: t(`rosterImport.encoding.names.${value}`),
      }))}
      value={preview.encoding ?? undefined}
      onChange={encoding => onChange({ encoding })}
    />
  );
}
