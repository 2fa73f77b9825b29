import { useMembers } from '../../hooks/queries/useMembers';
import { useRosterClasses } from '../../hooks/queries/useRosterClasses';
import { canJoinClasses, isInvited, isTeacher } from './memberFilters';

export interface SetupProgress {
  classCount: number;
  memberCount: number;
  joinedCount: number;
  isEmpty: boolean;
  /** The school has a class and a teacher who can sign in. */
  isComplete: boolean;
}

/** Counts classes, teachers and students. It is undefined until they are loaded. */
export function useSetupProgress(): SetupProgress | undefined {
  const classes = useRosterClasses().data;
  const members = useMembers(canJoinClasses).data;
  if (!classes || !members) {
    return undefined;
  }
  const joinedMembers = members.filter(member => !isInvited(member));
  return {
    classCount: classes.length,
    memberCount: members.length,
    joinedCount: joinedMembers.length,
    isEmpty: classes.length === 0 && members.length === 0,
    isComplete: classes.length > 0 && joinedMembers.some(isTeacher),
  };
}
