//AUTO
export function ClassEditorScreen({ route: { params } }: MainScreenProps<'ClassEditor'>): ReactElement {
  return params ? <ExistingClassEditor classId={params.classId} /> : <ClassEditor />;
}

function ExistingClassEditor({ classId }: { classId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryBoundary
      query={useRosterClass(classId)}
      renderFallback={fallback => <StackScreen title={t('classEditor.editClass')}>{renderInScrollView(fallback)}</StackScreen>}
    >
      {detail => <ClassEditor detail={detail} />}
    </QueryBoundary>
  );
}
