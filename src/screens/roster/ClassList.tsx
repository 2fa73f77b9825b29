//AUTO Archive School
interface ClassListProps extends SelectionProps {
  tab: ClassTab;
  header?: ReactElement;
}

export function ClassList({ tab, header, selectedId, onSelect }: ClassListProps): ReactElement {
  const { t } = useTranslation();
  const isArchived = tab === 'archived';
  const classesQuery = useRosterClasses({ isArchived });

  function renderRow(schoolClass: RosterClassListItem): ReactElement {
    const { id, term, teachers, studentCount } = schoolClass;
    return (
      <ListRow
        {...describeClass(schoolClass)}
        subtitle={joinDetails(
          isArchived ? term : teachers.map(teacher => teacher.displayName).join(', '),
          t('classes.studentCount', { count: studentCount }),
        )}
        trailing={!isArchived && teachers.length === 0 && <Badge tone="amber" label={t('roster.class.noTeacher')} />}
        onPress={() => onSelect({ kind: 'class', id })}
      />
    );
  }

  return (
    <QueryBoundary query={classesQuery} renderFallback={renderInScrollView}>
      {classes => (
        <SearchableList
          tab={tab}
          items={classes}
          getSearchFields={getClassSearchFields}
          selectedId={selectedId}
          renderRow={renderRow}
          emptyIcon={isArchived ? Archive : School}
          header={isArchived ? undefined : header}
        />
      )}
    </QueryBoundary>
  );
}
