import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '../../components/ChoiceField';
import { FormTextField } from '../../components/FormTextField';
import { SwitchRow } from '../../components/SwitchRow';
import type { Role } from '../../services/api/schema';
import { EMAIL_INPUT_PROPS, NAME_INPUT_PROPS } from '../../utils/accountFields';
import { MAX_LABEL_LENGTH } from './formValues';
import { type MemberForm, usesAccessCode } from './memberForm';
import { ALL_ROLES } from './useGrantableRoles';

interface MemberFieldsProps {
  roles: Role[];
  isEmailLocked?: boolean;
}

/** The fields of `memberFormSchema`, for the form of the surrounding `FormProvider`. */
export function MemberFields({
  roles,
  isEmailLocked = false,
}: MemberFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<MemberForm>();
  const { field: roleField, fieldState: roleState } = useController({
    control,
    name: 'role',
  });
  const { field: hasNoEmailField } = useController({
    control,
    name: 'hasNoEmail',
  });
  const role = roleField.value;

  return (
    <>
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={control}
        name="displayName"
        label={t('roster.fields.name')}
      />
      <ChoiceField
        label={t('roster.fields.role')}
        hint={
          roles.length === 1
            ? t('roster.errors.role_locked')
            : role && t(`roster.form.roleHints.${role}`)
        }
        error={roleState.error?.message}
        options={ALL_ROLES.filter(value => roles.includes(value)).map(
          value => ({ value, label: t(`common.roles.${value}`) }),
        )}
        value={role}
        onChange={roleField.onChange}
      />
      {!usesAccessCode({ role, hasNoEmail: hasNoEmailField.value }) && (
        <FormTextField
          {...EMAIL_INPUT_PROPS}
          autoComplete="off"
          control={control}
          name="email"
          label={t('roster.fields.email')}
          hint={t(
            isEmailLocked
              ? 'roster.errors.email_locked'
              : 'roster.form.emailHint',
          )}
          readOnly={isEmailLocked}
        />
      )}
      {role === 'student' && !isEmailLocked && (
        <SwitchRow
          title={t('roster.form.noEmail')}
          subtitle={t('roster.form.noEmailHint')}
          isOn={hasNoEmailField.value}
          onChange={hasNoEmailField.onChange}
        />
      )}
      {role === 'student' && (
        <FormTextField
          control={control}
          name="externalId"
          label={t('roster.fields.externalId')}
          hint={t('roster.form.externalIdHint')}
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={MAX_LABEL_LENGTH}
        />
      )}
    </>
  );
}
