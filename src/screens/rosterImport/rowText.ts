import i18next from 'i18next';

import type { PreviewRow, Role } from '../../services/api/schema';
import { ALL_ROLES } from '../roster/useGrantableRoles';

export function findRowRole(row: PreviewRow): Role | undefined {
  return ALL_ROLES.find(role => role === row.role);
}

export function describeRowErrors({
  errors,
  role,
  classCode,
  conflictingName,
}: PreviewRow): string {
  return errors
    .map(code =>
      i18next.t(`rosterImport.rowErrors.${code}`, {
        role,
        classCode,
        name: conflictingName,
      }),
    )
    .join(' ');
}
