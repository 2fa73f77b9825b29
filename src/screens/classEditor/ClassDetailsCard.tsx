//AUTO
export function ClassDetailsCard({ control }: { control: Control<ClassForm> }): ReactElement {
  const { t } = useTranslation();
  const labels = useSchoolLabels(useActiveSchool().id).data;
  return (
    <Card>
      <FormTextField
        control={control}
        name="code"
        label={t('roster.fields.classCode')}
        hint={t('classEditor.codeHint')}
        autoCorrect={false}
        maxLength={MAX_LABEL_LENGTH}
      />
      <FormSuggestionField control={control} name="subject" label={t('common.subject')} suggestions={labels?.subjects} />
      <Columns>
        <FormSuggestionField control={control} name="grade" label={t('common.grade')} suggestions={labels?.grades} />
        <FormSuggestionField control={control} name="term" label={t('classEditor.term')} suggestions={labels?.terms} />
      </Columns>
    </Card>
  );
}
