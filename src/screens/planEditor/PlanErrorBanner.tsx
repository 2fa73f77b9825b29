import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { Banner } from '../../components/Banner';
import { RefusedSaveBanner } from '../../components/RefusedSaveBanner';
import { isRefusedStatus } from '../../services/sync/Autosave';
import { describePlanError } from './describePlanError';
import type { PlanEditorState } from './usePlanEditor';

interface PlanErrorBannerProps {
  editor: PlanEditorState;
  publishError: Error | null;
}

export function PlanErrorBanner({
  editor: { autosave, draft, status },
  publishError,
}: PlanErrorBannerProps): ReactElement {
  const { height } = useWindowDimensions();
  if (publishError && !isRefusedStatus(status)) {
    return (
      <ScrollView style={{ maxHeight: height / 4 }}>
        <Banner message={describePlanError(publishError, draft)} />
      </ScrollView>
    );
  }
  return (
    <RefusedSaveBanner
      autosave={autosave}
      describeError={error => describePlanError(error, draft)}
    />
  );
}
