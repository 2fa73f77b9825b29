import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { ListCard } from '../../components/ListCard';
import { useStoredPlanDrafts } from '../planEditor/usePlanAutosave';
import { UnsavedPlanRow } from './UnsavedPlanRow';

/** Lists and saves the plans whose edits exist only on this device. */
export function UnsavedPlans(): ReactElement | null {
  const storedDrafts = useStoredPlanDrafts();
  const { height } = useWindowDimensions();
  // An editor above this screen saves its own draft.
  const isFocused = useIsFocused();
  if (!isFocused || storedDrafts.length === 0) {
    return null;
  }
  return (
    <ScrollView nestedScrollEnabled style={{ maxHeight: height / 4 }}>
      <ListCard>
        {storedDrafts.map(stored => (
          <UnsavedPlanRow key={stored.planId} {...stored} />
        ))}
      </ListCard>
    </ScrollView>
  );
}
