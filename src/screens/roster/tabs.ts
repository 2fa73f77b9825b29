export const ROSTER_TABS = [
  'classes',
  'teachers',
  'students',
  'otherRoles',
  'invited',
  'archived',
] as const;

export type RosterTab = (typeof ROSTER_TABS)[number];
export type ClassTab = Extract<RosterTab, 'classes' | 'archived'>;
export type MemberTab = Exclude<RosterTab, ClassTab>;
