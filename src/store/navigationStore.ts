import { CommonActions, type NavigationAction } from '@react-navigation/native';
import { create } from 'zustand';

export const useNavigationStore = create<{
  pendingAction: NavigationAction | null;
}>(() => ({ pendingAction: null }));

/** Navigates once a navigator is mounted: each session and each membership gets a new one. */
export function navigateWhenReady<
  Name extends keyof ReactNavigation.RootParamList,
>(name: Name, params: ReactNavigation.RootParamList[Name]): void {
  useNavigationStore.setState({
    pendingAction: CommonActions.navigate(name, params),
  });
}
