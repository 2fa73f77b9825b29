import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { ListCard } from '../../components/ListCard';
import type { AssessmentDetail, PlanDetail } from '../../services/api/schema';
import { getPlanTitle } from '../../utils/describePlan';
import { getAssessmentTitle } from '../assessmentBuilder/describeAssessment';
import {
  useAssessmentAutosave,
  useUnsavedAssessments,
} from '../assessmentBuilder/useAssessmentAutosave';
import {
  usePlanAutosave,
  useStoredPlanDrafts,
} from '../planEditor/usePlanAutosave';
import { UnsavedDraftRow } from './UnsavedDraftRow';

interface UnsavedPlanProps {
  planId: string;
  title: string;
  saved: PlanDetail | null;
}

function UnsavedPlan({ planId, title, saved }: UnsavedPlanProps): ReactElement {
  const navigation = useNavigation();
  const { autosave, status } = usePlanAutosave(planId, saved);
  return (
    <UnsavedDraftRow
      title={title}
      status={status}
      onOpen={() => navigation.navigate('PlanEditor', { planId })}
      onDiscard={() => autosave.discardChanges()}
    />
  );
}

function UnsavedAssessment({
  saved,
}: {
  saved: AssessmentDetail;
}): ReactElement {
  const navigation = useNavigation();
  const { autosave, status } = useAssessmentAutosave(saved);
  return (
    <UnsavedDraftRow
      title={getAssessmentTitle(saved)}
      status={status}
      onOpen={() =>
        navigation.navigate('AssessmentBuilder', { assessmentId: saved.id })
      }
      onDiscard={() => autosave.discardChanges()}
    />
  );
}

interface UnsavedDraftsProps {
  /** The default lists every plan and assessment. */
  isListed?: (recordId: string) => boolean;
}

/** Lists the edits that exist only on this device, and keeps trying to save them. */
export function UnsavedDrafts({
  isListed = () => true,
}: UnsavedDraftsProps): ReactElement | null {
  const planDrafts = [...useStoredPlanDrafts()].filter(([id]) => isListed(id));
  const assessments = useUnsavedAssessments().filter(({ id }) => isListed(id));
  const { height } = useWindowDimensions();
  // An editor above this screen saves its own draft.
  const isFocused = useIsFocused();
  if (!isFocused || planDrafts.length + assessments.length === 0) {
    return null;
  }
  return (
    <ScrollView nestedScrollEnabled style={{ maxHeight: height / 4 }}>
      <ListCard>
        {planDrafts.map(([planId, { draft, saved }]) => (
          <UnsavedPlan
            key={planId}
            planId={planId}
            title={getPlanTitle(draft)}
            saved={saved}
          />
        ))}
        {assessments.map(saved => (
          <UnsavedAssessment key={saved.id} saved={saved} />
        ))}
      </ListCard>
    </ScrollView>
  );
}
