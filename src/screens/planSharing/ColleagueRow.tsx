import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { ChoiceField } from '../../components/ChoiceField';
import { OptionRow } from '../../components/OptionRow';
import { useLayout } from '../../hooks/useLayout';
import { useMembership } from '../../hooks/useSession';
import type { Colleague, SharePermission } from '../../services/api/schema';
import { sizes, spacing } from '../../theme';

const PERMISSIONS: SharePermission[] = ['view', 'copy'];

interface ColleagueRowProps {
  colleague: Colleague;
  /** Null if the plan is not shared with `colleague`. */
  permission: SharePermission | null;
  isInLibrary: boolean;
  onChange: (permission: SharePermission | null) => void;
}

export function ColleagueRow({
  colleague,
  permission,
  isInLibrary,
  onChange,
}: ColleagueRowProps): ReactElement {
  const { t } = useTranslation();
  const { hasLargeText } = useLayout();
  const { schoolId, organisation } = useMembership();
  const { displayName, school } = colleague;
  const isPaused = school.id !== schoolId && !organisation.groupSharing;

  return (
    <View>
      <OptionRow
        role="checkbox"
        leading={<Avatar name={displayName} />}
        title={displayName}
        subtitle={isPaused ? t('plans.sharing.paused') : school.name}
        isSelected={permission !== null}
        disabled={isPaused && permission === null}
        onPress={() => onChange(permission ? null : 'view')}
      />
      {permission && !isPaused && (
        <View style={[styles.permissions, !hasLargeText && styles.indented]}>
          <ChoiceField
            isLabelHidden
            label={t('plans.sharing.permissionOf', { name: displayName })}
            hint={
              isInLibrary && permission === 'view'
                ? t('plans.sharing.viewInLibraryHint')
                : undefined
            }
            options={PERMISSIONS.map(value => ({
              value,
              label: t(`plans.permissions.${value}`),
            }))}
            value={permission}
            onChange={onChange}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  permissions: { paddingBottom: spacing.sm },
  indented: { paddingLeft: sizes.button },
});
