import QrCode from 'lucide-react-native/icons/qr-code';
import School from 'lucide-react-native/icons/school';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SwitchRow } from '../../components/SwitchRow';
import { Tile } from '../../components/Tile';
import type { PreviewProps } from './types';

interface ResolutionsProps extends PreviewProps {
  onOpenRepeatedNames: () => void;
}

/** The actions that resolve one kind of error in all rows. */
export function Resolutions({
  preview,
  options,
  onChange,
  onOpenRepeatedNames,
}: ResolutionsProps): ReactElement | null {
  const { t } = useTranslation();
  const {
    createClasses = false,
    issueAccessCodes = false,
    nameAnswers = {},
  } = options;
  const hasUnknownClasses = preview.unknownClassCodes.length > 0;
  const hasRepeatedNames = preview.repeatedNames.length > 0;
  const offersAccessCodes =
    issueAccessCodes ||
    preview.rows.some(
      row => row.role === 'student' && row.errors.includes('missingEmail'),
    );
  const unansweredCount = preview.repeatedNames.filter(
    ({ name }) => !nameAnswers[name],
  ).length;

  if (!hasUnknownClasses && !offersAccessCodes && !hasRepeatedNames) {
    return null;
  }
  return (
    <ListCard>
      {hasUnknownClasses && (
        <SwitchRow
          leading={
            <Tile icon={School} tone={createClasses ? 'green' : 'amber'} />
          }
          title={t('rosterImport.resolutions.createClasses')}
          subtitle={preview.unknownClassCodes.join(', ')}
          isOn={createClasses}
          onChange={isOn => onChange({ createClasses: isOn })}
        />
      )}
      {offersAccessCodes && (
        <SwitchRow
          leading={
            <Tile icon={QrCode} tone={issueAccessCodes ? 'green' : 'amber'} />
          }
          title={t('rosterImport.resolutions.issueAccessCodes')}
          subtitle={t('rosterImport.resolutions.issueAccessCodesHint')}
          isOn={issueAccessCodes}
          onChange={isOn => onChange({ issueAccessCodes: isOn })}
        />
      )}
      {hasRepeatedNames && (
        <ListRow
          leading={
            <Tile
              icon={UsersRound}
              tone={unansweredCount > 0 ? 'amber' : 'green'}
            />
          }
          title={t('rosterImport.names.title')}
          subtitle={
            unansweredCount > 0
              ? t('rosterImport.names.unanswered', { count: unansweredCount })
              : t('rosterImport.names.answered')
          }
          onPress={onOpenRepeatedNames}
        />
      )}
    </ListCard>
  );
}
