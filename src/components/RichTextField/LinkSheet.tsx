import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { WEB_URL_INPUT_PROPS, webUrlSchema } from '../../utils/webUrl';
import { Button } from '../Button';
import { FormSheet } from '../FormSheet';
import { FormTextField } from '../FormTextField';

const linkSchema = z.object({ text: z.string(), url: webUrlSchema });

type Link = z.infer<typeof linkSchema>;

interface LinkSheetProps {
  /** `url` is empty for a new link. */
  link: Link;
  onSave: (link: Link) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function LinkSheet({
  link,
  onSave,
  onRemove,
  onClose,
}: LinkSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(linkSchema),
    defaultValues: link,
  });
  const isNew = link.url === '';

  const submitForm = handleSubmit(({ text, url }) => {
    onSave({ text: text.trim() === '' ? url : text, url });
    onClose();
  });

  function removeLink(): void {
    onRemove();
    onClose();
  }

  return (
    <FormSheet
      isOpen
      isDirty={formState.isDirty}
      onClose={onClose}
      title={t('common.richText.link')}
      onSubmit={submitForm}
    >
      <FormTextField
        {...WEB_URL_INPUT_PROPS}
        autoFocus
        control={control}
        name="url"
        label={t('common.webAddress')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('text')}
      />
      <FormTextField
        control={control}
        name="text"
        label={t('common.richText.linkText')}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      {!isNew && (
        <Button
          variant="secondary"
          label={t('common.richText.removeLink')}
          onPress={removeLink}
        />
      )}
    </FormSheet>
  );
}
