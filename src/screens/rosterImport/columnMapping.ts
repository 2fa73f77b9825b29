import type {
  ImportColumn,
  ImportOptions,
  RosterField,
} from '../../services/api/schema';

const ROSTER_FIELDS: RosterField[] = [
  'name',
  'firstName',
  'lastName',
  'email',
  'role',
  'classCode',
  'externalId',
];

type ColumnMapping = Record<string, number | null>;

/** Returns the column index of every field, which is null for a field that is not read. */
export function getColumnMapping(columns: ImportColumn[]): ColumnMapping {
  return Object.fromEntries(
    ROSTER_FIELDS.map(field => [
      field,
      columns.find(column => column.fields.includes(field))?.index ?? null,
    ]),
  );
}

/** Lists the required fields for which the file has no column and `options` no substitute. */
export function listMissingFields(
  columns: ImportColumn[],
  options: ImportOptions,
): RosterField[] {
  const mapping = getColumnMapping(columns);
  const hasSubstitute = {
    name: mapping.firstName !== null,
    email: options.issueAccessCodes,
    role: options.role,
  };
  return (['name', 'email', 'role'] as const).filter(
    field => mapping[field] === null && !hasSubstitute[field],
  );
}
