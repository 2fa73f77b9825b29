import { zodResolver } from '@hookform/resolvers/zod';
import type { UseMutationResult } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useDisclosure } from '../../hooks/useDisclosure';
import { NAME_INPUT_PROPS, nameSchema } from '../../utils/accountFields';
import { FormSheet } from '../FormSheet';
import { FormTextField } from '../FormTextField';
import { ListRow } from '../ListRow';
import { Tile } from '../Tile';

const renameSchema = z.object({ name: nameSchema });

interface RenameRowProps {
  icon: LucideIcon;
  label: string;
  name: string;
  mutation: Pick<UseMutationResult, 'error' | 'isPending' | 'reset'> & {
    mutate: (
      values: { name: string },
      options: { onSuccess: () => void },
    ) => void;
  };
}

/** A row that shows a name, and edits it in a sheet. */
export function RenameRow({
  icon,
  label,
  name,
  mutation,
}: RenameRowProps): ReactElement {
  const sheet = useDisclosure();
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(renameSchema),
    values: { name },
  });

  function closeSheet(): void {
    reset();
    mutation.reset();
    sheet.close();
  }

  const submitForm = handleSubmit(values =>
    mutation.mutate(values, { onSuccess: closeSheet }),
  );

  return (
    <>
      <ListRow
        leading={<Tile icon={icon} />}
        title={label}
        subtitle={name}
        onPress={sheet.open}
      />
      <FormSheet
        isOpen={sheet.isOpen}
        onClose={closeSheet}
        isDirty={formState.isDirty}
        title={label}
        mutation={mutation}
        onSubmit={submitForm}
      >
        <FormTextField
          control={control}
          name="name"
          label={label}
          isLabelHidden
          autoFocus
          {...NAME_INPUT_PROPS}
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
      </FormSheet>
    </>
  );
}
