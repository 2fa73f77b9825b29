import Network from 'lucide-react-native/icons/network';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/ListCard';
import { RenameRow } from '../../components/RenameRow';
import { SwitchRow } from '../../components/SwitchRow';
import { Tile } from '../../components/Tile';
import { useUpdateOrganisation } from '../../hooks/queries/useSchools';
import { useMembership } from '../../hooks/useSession';
import { showErrorToast } from '../../store/toastStore';

export function OrganisationCard(): ReactElement {
  const { t } = useTranslation();
  const { organisation } = useMembership();
  const nameUpdate = useUpdateOrganisation();
  const sharingUpdate = useUpdateOrganisation();
  const pendingSharing = sharingUpdate.isPending
    ? sharingUpdate.variables.groupSharing
    : null;

  return (
    <ListCard>
      <RenameRow
        icon={Network}
        label={t('schools.groupName')}
        name={organisation.name}
        mutation={nameUpdate}
      />
      <SwitchRow
        leading={<Tile icon={Share2} />}
        title={t('schools.groupSharing')}
        subtitle={t('schools.groupSharingHint')}
        isOn={pendingSharing ?? organisation.groupSharing}
        disabled={sharingUpdate.isPending}
        onChange={groupSharing =>
          sharingUpdate.mutate({ groupSharing }, { onError: showErrorToast })
        }
      />
    </ListCard>
  );
}
