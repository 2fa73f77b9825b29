import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import IdCard from 'lucide-react-native/icons/id-card';
import Mail from 'lucide-react-native/icons/mail';
import QrCode from 'lucide-react-native/icons/qr-code';
import School from 'lucide-react-native/icons/school';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { ScreenScrollView, StackScreen } from '../../components/Screen';
import { Tile } from '../../components/Tile';
import type { ImportSummary } from '../../services/api/schema';
import { UnenrolledAccessCodesRow } from '../roster/UnenrolledAccessCodesRow';

const RESULT_ROWS = [
  { key: 'invitationCount', icon: Mail, tone: 'green' },
  { key: 'accessCodeCount', icon: QrCode, tone: 'indigo' },
  { key: 'newClassCount', icon: School, tone: 'teal' },
  { key: 'newClassMemberCount', icon: UserRoundPlus, tone: 'coral' },
  { key: 'newExternalIdCount', icon: IdCard, tone: 'teal' },
] as const;

interface ImportResultProps {
  fileName: string;
  summary: ImportSummary;
  onReview: () => void;
}

export function ImportResult({
  fileName,
  summary,
  onReview,
}: ImportResultProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StackScreen
      title={t('rosterImport.title')}
      subtitle={fileName}
      mainAction={
        <Button
          variant="accent"
          label={t('common.done')}
          onPress={() => navigation.goBack()}
        />
      }
    >
      <ScreenScrollView isNarrow isRefreshable={false}>
        <EmptyState
          isCompact
          icon={Check}
          title={t('rosterImport.result.title')}
          message={t('rosterImport.result.message')}
        />
        <ListCard>
          {RESULT_ROWS.filter(({ key }) => summary[key] > 0).map(
            ({ key, icon, tone }) => (
              <ListRow
                key={key}
                leading={<Tile icon={icon} tone={tone} />}
                title={t(`rosterImport.result.${key}`, { count: summary[key] })}
                subtitle={t(`rosterImport.result.hints.${key}`)}
              />
            ),
          )}
          {summary.rejectedRowCount > 0 && (
            <ListRow
              leading={<Tile icon={CircleAlert} tone="red" />}
              title={t('rosterImport.result.rejectedRowCount', {
                count: summary.rejectedRowCount,
              })}
              subtitle={t('rosterImport.result.hints.rejectedRowCount')}
              onPress={onReview}
            />
          )}
        </ListCard>
        {summary.accessCodeCount > 0 && <UnenrolledAccessCodesRow />}
      </ScreenScrollView>
    </StackScreen>
  );
}
