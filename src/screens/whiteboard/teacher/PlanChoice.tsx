import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field } from '../../../components/Field';
import { OptionRow } from '../../../components/OptionRow';
import { QueryBoundary } from '../../../components/QueryBoundary';
import { SearchField } from '../../../components/SearchField';
import { Tile } from '../../../components/Tile';
import { usePlans } from '../../../hooks/queries/usePlans';
import { useSearchText } from '../../../hooks/useSearchText';
import { getSubjectTone } from '../../../theme';
import { joinDetails } from '../../../utils/format';

interface PlanChoiceProps {
  /** Null stands for a new plan. */
  planId: string | null;
  onChange: (planId: string | null) => void;
}

export function PlanChoice({
  planId,
  onChange,
}: PlanChoiceProps): ReactElement {
  const { t } = useTranslation();
  const { search, fieldProps } = useSearchText();
  const plansQuery = usePlans('mine', search);

  return (
    <Field label={t('whiteboard.save.choosePlan')}>
      <SearchField label={t('whiteboard.save.searchPlans')} {...fieldProps} />
      <View role="radiogroup">
        <OptionRow
          role="radio"
          leading={<Tile icon={Plus} />}
          title={t('whiteboard.save.newPlan')}
          isSelected={planId === null}
          onPress={() => onChange(null)}
        />
        <QueryBoundary query={plansQuery} isCompact>
          {plans =>
            plans.map(plan => (
              <OptionRow
                key={plan.id}
                role="radio"
                leading={
                  <Tile
                    icon={NotebookPen}
                    tone={getSubjectTone(plan.subject)}
                  />
                }
                title={plan.title || t('plans.untitled')}
                subtitle={joinDetails(
                  plan.subject,
                  plan.grade && t('common.gradeName', { grade: plan.grade }),
                )}
                isSelected={plan.id === planId}
                onPress={() => onChange(plan.id)}
              />
            ))
          }
        </QueryBoundary>
      </View>
    </Field>
  );
}
