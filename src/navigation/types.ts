import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AuthStackParamList } from './AuthStack';
import type { AccountParamList } from './groups/accountScreens';
import type { AssessmentParamList } from './groups/assessmentScreens';
import type { ClassParamList } from './groups/classScreens';
import type { NotificationParamList } from './groups/notificationScreens';
import type { PlanParamList } from './groups/planScreens';
import type { ReportParamList } from './groups/reportScreens';
import type { RosterParamList } from './groups/rosterScreens';
import type { StudyParamList } from './groups/studyScreens';
import type { WhiteboardParamList } from './groups/whiteboardScreens';
import type { TabParamList } from './TabNavigator';

export type MainStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AccountParamList &
  AssessmentParamList &
  ClassParamList &
  NotificationParamList &
  PlanParamList &
  ReportParamList &
  RosterParamList &
  StudyParamList &
  WhiteboardParamList;

export type MainScreenProps<Name extends keyof MainStackParamList> =
  NativeStackScreenProps<MainStackParamList, Name>;

declare global {
  // React Navigation types `useNavigation` from this interface.
  namespace ReactNavigation {
    interface RootParamList extends MainStackParamList, AuthStackParamList {}
  }
}
