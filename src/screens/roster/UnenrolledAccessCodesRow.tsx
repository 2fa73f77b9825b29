import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Tile } from '../../components/Tile';
import { usePrintAccessCodes } from '../../hooks/queries/useAccessCodes';
import { useMembers } from '../../hooks/queries/useMembers';
import { useActiveSchool } from '../../hooks/useActiveSchool';
import type { MemberListItem } from '../../services/api/schema';
import { showErrorToast } from '../../store/toastStore';

function isUnenrolledHolder({ email, classCodes }: MemberListItem): boolean {
  return email === null && classCodes.length === 0;
}

/** Prints the access codes that no class's printout includes. Renders nothing if there are none. */
export function UnenrolledAccessCodesRow(): ReactElement | null {
  const { t } = useTranslation();
  const count = useMembers(isUnenrolledHolder).data?.length;
  const printing = usePrintAccessCodes('unenrolled', useActiveSchool().id);
  if (!count) {
    return null;
  }
  return (
    <ListCard>
      <ListRow
        leading={<Tile icon={Printer} tone="indigo" />}
        title={t('accessCodes.printAll', { count })}
        subtitle={t('accessCodes.unenrolled', { count })}
        disabled={printing.isPending}
        onPress={() => printing.mutate(undefined, { onError: showErrorToast })}
      />
    </ListCard>
  );
}
