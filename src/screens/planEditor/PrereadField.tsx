import FileText from 'lucide-react-native/icons/file-text';
import Type from 'lucide-react-native/icons/type';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '../../components/ChoiceField';
import { MediaField } from '../../components/MediaField';
import { RichTextField } from '../../components/RichTextField';
import type { Media } from '../../services/api/schema';
import type { ActivityFieldProps } from './types';

/** A pre-read with a PDF shows the PDF. Its text is kept, so that switching back loses nothing. */
export function PrereadField({
  activity,
  onChange,
  mediaProps,
}: ActivityFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isPdf, setIsPdf] = useState(
    Boolean(activity.media ?? mediaProps.upload),
  );
  const detachedPdf = useRef<Media>(null);

  function changeFormat(isPdfSelected: boolean): void {
    setIsPdf(isPdfSelected);
    detachedPdf.current = activity.media ?? detachedPdf.current;
    onChange({ media: isPdfSelected ? detachedPdf.current : null });
    if (!isPdfSelected) {
      mediaProps.onCancelUpload();
    }
  }

  return (
    <>
      <ChoiceField
        label={t('planEditor.format')}
        options={[
          { value: false, icon: Type, label: t('planEditor.body') },
          { value: true, icon: FileText, label: t('planEditor.pdf') },
        ]}
        value={isPdf}
        onChange={changeFormat}
      />
      {isPdf ? (
        <MediaField
          kind="pdf"
          isLabelHidden
          label={t('planEditor.pdf')}
          {...mediaProps}
        />
      ) : (
        <RichTextField
          isLabelHidden
          label={t('planEditor.body')}
          placeholder={t('planEditor.bodyPlaceholder')}
          minHeight={180}
          initialHtml={activity.body ?? ''}
          onChangeHtml={body => onChange({ body })}
        />
      )}
    </>
  );
}
