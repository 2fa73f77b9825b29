import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Columns } from '../../components/Columns';
import { FormSheet } from '../../components/FormSheet';
import { SelectField } from '../../components/SelectField';
import { useRosterClasses } from '../../hooks/queries/useRosterClasses';
import type { RosterField } from '../../services/api/schema';
import { useGrantableRoles } from '../roster/useGrantableRoles';
import { getColumnMapping } from './columnMapping';
import type { PreviewSheetProps } from './types';

export function ColumnMappingSheet({
  preview: { columns },
  options,
  onChange,
  onClose,
}: PreviewSheetProps): ReactElement {
  const { t } = useTranslation();
  const roles = useGrantableRoles();
  const classes = useRosterClasses().data ?? [];
  const [mapping, setMapping] = useState(() => getColumnMapping(columns));
  const [role, setRole] = useState(options.role ?? null);
  const [classCode, setClassCode] = useState(options.classCode ?? null);

  function applyMapping(): void {
    onChange({
      columnMapping: mapping,
      role: mapping.role === null ? role : null,
      classCode: mapping.classCode === null ? classCode : null,
    });
    onClose();
  }

  function renderColumnField(field: RosterField): ReactElement {
    return (
      <SelectField
        label={t(`roster.fields.${field}`)}
        emptyLabel={t('rosterImport.columns.none')}
        options={columns.map(({ index, header }) => ({
          value: String(index),
          label: header,
        }))}
        value={mapping[field]?.toString() ?? null}
        onChange={index =>
          setMapping({
            ...mapping,
            [field]: index === null ? null : Number(index),
          })
        }
      />
    );
  }

  return (
    <FormSheet
      isOpen
      onClose={onClose}
      title={t('rosterImport.columns.title')}
      subtitle={t('rosterImport.columns.hint')}
      submitLabel={t('rosterImport.apply')}
      onSubmit={applyMapping}
    >
      {renderColumnField('name')}
      {mapping.name === null && (
        <Columns>
          {renderColumnField('firstName')}
          {renderColumnField('lastName')}
        </Columns>
      )}
      {renderColumnField('email')}
      <Columns>
        {renderColumnField('role')}
        {mapping.role === null && (
          <SelectField
            label={t('rosterImport.columns.fileRole')}
            emptyLabel={t('rosterImport.columns.notSet')}
            options={roles.map(value => ({
              value,
              label: t(`common.roles.${value}`),
            }))}
            value={role}
            onChange={setRole}
          />
        )}
      </Columns>
      <Columns>
        {renderColumnField('classCode')}
        {mapping.classCode === null && (
          <SelectField
            label={t('rosterImport.columns.fileClass')}
            emptyLabel={t('rosterImport.columns.notSet')}
            options={classes.map(({ code, name }) => ({
              value: code,
              label: name,
            }))}
            value={classCode}
            onChange={setClassCode}
          />
        )}
      </Columns>
      {renderColumnField('externalId')}
    </FormSheet>
  );
}
