//AUTO
const correctionSchema = memberFormSchema.safeExtend({ classCode: labelSchema });

interface RowCorrectionSheetProps {
  row: PreviewRow;
  onSave: (correction: RowCorrection) => void;
  onClose: () => void;
}

export function RowCorrectionSheet({ row, onSave, onClose }: RowCorrectionSheetProps): ReactElement {
  const { t } = useTranslation();
  const roles = useGrantableRoles();
  const classes = useRosterClasses().data;
  const form = useForm({
    resolver: zodResolver(correctionSchema),
    defaultValues: {
      displayName: row.name,
      role: findRowRole(row),
      email: row.email,
      hasNoEmail: row.email === '' && !row.errors.includes('missingEmail'),
      externalId: row.externalId,
      classCode: row.classCode,
    },
  });

  const submitForm = form.handleSubmit(values => {
    const { displayName, email, role, externalId } = buildMemberSave(values);
    onSave({
      lineNumber: row.lineNumber,
      name: displayName,
      email: email ?? '',
      role,
      externalId: externalId ?? '',
      classCode: values.classCode,
    });
  });

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('rosterImport.line', { lineNumber: row.lineNumber })}
      subtitle={t('rosterImport.correction.hint')}
      footer={<Button label={t('rosterImport.apply')} onPress={submitForm} />}
    >
      {row.errors.length > 0 && <Banner message={describeRowErrors(row)} />}
      <FormProvider {...form}>
        <MemberFields roles={roles} />
      </FormProvider>
      <FormSuggestionField
        control={form.control}
        name="classCode"
        label={t('roster.fields.classCode')}
        suggestions={classes?.map(schoolClass => schoolClass.code)}
      />
    </Sheet>
  );
}
