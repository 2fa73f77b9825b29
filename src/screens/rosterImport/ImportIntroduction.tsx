import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Panes } from '../../components/Panes';
import { ScreenScrollView, StackScreen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useShareImportTemplate } from '../../hooks/queries/useRosterImport';
import { useActiveSchool } from '../../hooks/useActiveSchool';
import { showErrorToast } from '../../store/toastStore';

const TEMPLATE_COLUMNS = [
  'name',
  'email',
  'role',
  'classCode',
  'externalId',
] as const;

export function ImportIntroduction({
  onChooseFile,
}: {
  onChooseFile: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const school = useActiveSchool();
  const templateSharing = useShareImportTemplate();

  return (
    <StackScreen
      title={t('rosterImport.title')}
      subtitle={school.name}
      mainAction={
        <Button
          variant="accent"
          icon={FileUp}
          label={t('rosterImport.chooseFile')}
          onPress={onChooseFile}
        />
      }
    >
      <ScreenScrollView isRefreshable={false}>
        <Panes
          start={
            <EmptyState
              isCompact
              icon={FileSpreadsheet}
              title={t('rosterImport.introduction.title')}
              message={t('rosterImport.introduction.message')}
            >
              <Button
                variant="secondary"
                icon={Download}
                label={t('rosterImport.introduction.template')}
                isBusy={templateSharing.isPending}
                onPress={() =>
                  templateSharing.mutate(
                    t('rosterImport.introduction.templateName'),
                    { onError: showErrorToast },
                  )
                }
              />
              <Button
                variant="plain"
                icon={UserRoundPlus}
                label={t('rosterImport.introduction.addOne')}
                onPress={() =>
                  navigation.navigate('MemberEditor', { role: 'teacher' })
                }
              />
            </EmptyState>
          }
          end={
            <Section title={t('rosterImport.introduction.columnsTitle')}>
              <ListCard>
                {TEMPLATE_COLUMNS.map(column => (
                  <ListRow
                    key={column}
                    title={column}
                    subtitle={t(`rosterImport.introduction.columns.${column}`)}
                  />
                ))}
              </ListCard>
            </Section>
          }
        />
      </ScreenScrollView>
    </StackScreen>
  );
}
