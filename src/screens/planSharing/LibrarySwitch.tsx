import Library from 'lucide-react-native/icons/library';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/ListCard';
import { SwitchRow } from '../../components/SwitchRow';
import { Tile } from '../../components/Tile';
import { useMembership } from '../../hooks/useSession';

interface LibrarySwitchProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function LibrarySwitch(props: LibrarySwitchProps): ReactElement {
  const { t } = useTranslation();
  const { groupSharing } = useMembership().organisation;
  return (
    <ListCard>
      <SwitchRow
        {...props}
        leading={<Tile icon={Library} tone="amber" />}
        title={t('plans.scopes.library')}
        subtitle={t(
          groupSharing
            ? 'plans.sharing.groupLibraryHint'
            : 'plans.sharing.libraryHint',
        )}
      />
    </ListCard>
  );
}
