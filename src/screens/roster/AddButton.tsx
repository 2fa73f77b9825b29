import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonVariant } from '../../components/Button';
import type { Role } from '../../services/api/schema';
import type { RosterTab } from './tabs';

const NEW_MEMBER_ROLES: Partial<Record<RosterTab, Role>> = {
  teachers: 'teacher',
  students: 'student',
  otherRoles: 'viewer',
  invited: 'teacher',
};

interface AddButtonProps {
  tab: RosterTab;
  variant?: ButtonVariant;
  label?: string;
}

/** Adds the kind of record that `tab` lists. */
export function AddButton({
  tab,
  variant,
  label,
}: AddButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const role = NEW_MEMBER_ROLES[tab];
  return (
    <Button
      variant={variant}
      icon={Plus}
      label={label ?? t(role ? 'roster.addMember' : 'classEditor.newClass')}
      onPress={() =>
        role
          ? navigation.navigate('MemberEditor', { role })
          : navigation.navigate('ClassEditor')
      }
    />
  );
}
