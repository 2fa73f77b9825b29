import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Grid } from '../../components/Grid';
import { QueryBoundary } from '../../components/QueryBoundary';
import { ScreenScrollView, TabScreen } from '../../components/Screen';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { useSchoolOverviews } from '../../hooks/queries/useSchools';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useMembership } from '../../hooks/useSession';
import { GroupSection } from './GroupSection';
import { SchoolCard } from './SchoolCard';
import { SchoolSheet } from './SchoolSheet';

const MIN_CARD_WIDTH = 300;
const CARD_HEIGHT = 196;

const skeleton = (
  <Skeleton>
    <Grid minColumnWidth={MIN_CARD_WIDTH}>
      <SkeletonBlock height={CARD_HEIGHT} />
      <SkeletonBlock height={CARD_HEIGHT} />
    </Grid>
  </Skeleton>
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
      <ScreenScrollView>
        <QueryBoundary query={query} skeleton={skeleton} isCompact>
          {schools => (
            <Grid minColumnWidth={MIN_CARD_WIDTH}>
              {schools.map(school => (
                <SchoolCard key={school.id} school={school} />
              ))}
            </Grid>
          )}
        </QueryBoundary>
        <GroupSection />
      </ScreenScrollView>
      <SchoolSheet isOpen={sheet.isOpen} onClose={sheet.close} />
    </TabScreen>
  );
}
