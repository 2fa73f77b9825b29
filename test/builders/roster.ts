import type {
  ImportPreview,
  MemberDetail,
  MemberListItem,
  PreviewRow,
  RosterClassListItem,
} from '../../src/services/api/schema';
import { buildClass } from './classes';

export function buildMember(
  overrides: Partial<MemberListItem> = {},
): MemberListItem {
  return {
    id: 'member-1',
    displayName: 'Anaya Rao',
    email: 'anaya@school.example',
    role: 'student',
    status: 'active',
    externalId: null,
    classCodes: [],
    ...overrides,
  };
}

export function buildCountedPage<Item>(items: Item[]) {
  return { items, nextOffset: null, totalCount: items.length };
}

export function buildMemberDetail(
  overrides: Partial<MemberDetail> = {},
): MemberDetail {
  return {
    member: buildMember(),
    classes: [],
    invitation: null,
    hasAccessCode: false,
    hasUser: true,
    isEditable: true,
    assignableRoles: ['student'],
    planCount: 0,
    ...overrides,
  };
}

export function buildRosterClass(
  overrides: Partial<RosterClassListItem> = {},
): RosterClassListItem {
  return {
    ...buildClass(),
    archivedAt: null,
    teachers: [],
    studentCount: 0,
    ...overrides,
  };
}

export function buildPreviewRow(
  overrides: Partial<PreviewRow> = {},
): PreviewRow {
  return {
    lineNumber: 2,
    name: 'Kabir Shah',
    email: 'kabir@school.example',
    role: 'student',
    classCode: '8A',
    externalId: '',
    outcome: overrides.errors ? 'rejected' : 'newMember',
    errors: [],
    conflictingName: null,
    ...overrides,
  };
}

export function buildImportPreview(
  overrides: Partial<ImportPreview> = {},
): ImportPreview {
  return {
    encoding: null,
    columns: [
      { index: 0, header: 'name', fields: ['name'] },
      { index: 1, header: 'username', fields: [] },
    ],
    rows: [buildPreviewRow()],
    repeatedNames: [],
    unknownClassCodes: [],
    summary: {
      invitationCount: 1,
      accessCodeCount: 0,
      newClassCount: 0,
      newClassMemberCount: 1,
      newExternalIdCount: 0,
      unchangedRowCount: 0,
      rejectedRowCount: 0,
    },
    ...overrides,
  };
}
