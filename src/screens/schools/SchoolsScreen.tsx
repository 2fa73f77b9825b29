import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { QueryBoundary } from '../../components/QueryBoundary';
import { renderInScrollView, TabScreen } from '../../components/Screen';
import { ListSkeleton, SkeletonBlock } from '../../components/Skeleton';
import { useSchoolOverviews } from '../../hooks/queries/useSchools';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useMembership } from '../../hooks/useSession';
import { SchoolList } from './SchoolList';
import { SchoolSheet } from './SchoolSheet';

const SCHOOL_CARD_HEIGHT = 200;

const skeleton = (
  <>
    <ListSkeleton rowCount={2} />
    <SkeletonBlock height={SCHOOL_CARD_HEIGHT} />
  </>
);

export function SchoolsScreen(): ReactElement {
  const { t } = useTranslation();
  const { organisation } = useMembership();
  const query = useSchoolOverviews();
  const sheet = useDisclosure();

  return (
    <TabScreen
      title={t('common.tabs.Schools')}
      overline={organisation.name}
      actions={
        <Button icon={Plus} label={t('schools.add')} onPress={sheet.open} />
      }
    >
      <QueryBoundary
        query={query}
        skeleton={skeleton}
        renderFallback={renderInScrollView}
      >
        {schools => <SchoolList schools={schools} />}
      </QueryBoundary>
      <SchoolSheet isOpen={sheet.isOpen} onClose={sheet.close} />
    </TabScreen>
  );
}
