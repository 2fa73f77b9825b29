import i18next from 'i18next';

import { Avatar } from '../../components/Avatar';
import { ClassTile } from '../../components/ClassTile';
import type { ListRowProps } from '../../components/ListRow';
import type {
  ClassSummary,
  MemberListItem,
  MemberSummary,
  RosterClassListItem,
} from '../../services/api/schema';
import { joinDetails } from '../../utils/format';
import type { SearchFields } from '../../utils/SearchIndex';

export type RowContent = Pick<ListRowProps, 'title' | 'subtitle' | 'leading'>;

/** `classCodes` distinguish students that have the same `displayName` and no `email`. */
export function describeMember({
  displayName,
  email,
  externalId,
  classCodes = [],
}: MemberSummary & { classCodes?: string[] }): RowContent {
  return {
    leading: <Avatar name={displayName} />,
    title: displayName,
    subtitle:
      email ??
      joinDetails(i18next.t('accessCodes.name'), externalId, classCodes[0]),
  };
}

export function describeClass(schoolClass: ClassSummary): RowContent {
  const { name, grade, term } = schoolClass;
  return {
    leading: <ClassTile schoolClass={schoolClass} />,
    title: name,
    subtitle: joinDetails(
      grade && i18next.t('common.gradeName', { grade }),
      term,
    ),
  };
}

export function getMemberSearchFields(member: MemberListItem): SearchFields {
  return {
    name: member.displayName,
    details: [member.email, member.externalId, ...member.classCodes],
  };
}

export function getClassSearchFields({
  name,
  term,
  teachers,
}: RosterClassListItem): SearchFields {
  return {
    name,
    details: [term, ...teachers.map(teacher => teacher.displayName)],
  };
}
