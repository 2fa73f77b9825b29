import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/ListCard';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Section } from '../../components/Section';
import { TextLink } from '../../components/TextLink';
import { usePlans } from '../../hooks/queries/usePlans';
import { NoPlansState } from './NoPlansState';
import { PlanRow } from './PlanRow';
import { UnsavedDrafts } from './UnsavedDrafts';

const RECENT_PLAN_COUNT = 4;

export function RecentPlansSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plansQuery = usePlans();

  return (
    <Section
      title={t('plans.recent')}
      trailing={
        <TextLink
          label={t('plans.all')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Plans' })}
        />
      }
    >
      <UnsavedDrafts />
      <QueryBoundary isCompact query={plansQuery}>
        {plans =>
          plans.length === 0 ? (
            <NoPlansState isCompact />
          ) : (
            <ListCard>
              {plans.slice(0, RECENT_PLAN_COUNT).map(plan => (
                <PlanRow key={plan.id} plan={plan} />
              ))}
            </ListCard>
          )
        }
      </QueryBoundary>
    </Section>
  );
}
