import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import House from 'lucide-react-native/icons/house';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import School from 'lucide-react-native/icons/school';
import Settings from 'lucide-react-native/icons/settings';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMembership } from '../hooks/useSession';
import { ClassListScreen } from '../screens/classes/ClassListScreen';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { StudentHomeScreen } from '../screens/home/StudentHomeScreen';
import { TeacherHomeScreen } from '../screens/home/TeacherHomeScreen';
import { InsightsScreen } from '../screens/insights/InsightsScreen';
import { PlanListScreen } from '../screens/plans/PlanListScreen';
import { ReviseScreen } from '../screens/revise/ReviseScreen';
import { RosterScreen } from '../screens/roster/RosterScreen';
import { SchoolsScreen } from '../screens/schools/SchoolsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { Role } from '../services/api/schema';
import { TabBar } from './TabBar';

export type TabParamList = {
  Home: undefined;
  Classes: undefined;
  Plans: undefined;
  Revise: undefined;
  Insights: undefined;
  Dashboard: undefined;
  Roster: undefined;
  Schools: undefined;
  Settings: undefined;
};

interface TabDefinition {
  name: keyof TabParamList;
  icon: LucideIcon;
  component: ComponentType;
}

const dashboardTab: TabDefinition = {
  name: 'Dashboard',
  icon: LayoutDashboard,
  component: DashboardScreen,
};

const rosterTab: TabDefinition = {
  name: 'Roster',
  icon: UsersRound,
  component: RosterScreen,
};

const settingsTab: TabDefinition = {
  name: 'Settings',
  icon: Settings,
  component: SettingsScreen,
};

const TABS_BY_ROLE: Record<Role, TabDefinition[]> = {
  teacher: [
    { name: 'Home', icon: House, component: TeacherHomeScreen },
    { name: 'Classes', icon: UsersRound, component: ClassListScreen },
    { name: 'Plans', icon: NotebookPen, component: PlanListScreen },
    { name: 'Insights', icon: ChartColumn, component: InsightsScreen },
    settingsTab,
  ],
  student: [
    { name: 'Home', icon: House, component: StudentHomeScreen },
    { name: 'Classes', icon: UsersRound, component: ClassListScreen },
    { name: 'Revise', icon: BookOpen, component: ReviseScreen },
    settingsTab,
  ],
  schoolManager: [dashboardTab, rosterTab, settingsTab],
  groupManager: [
    dashboardTab,
    rosterTab,
    { name: 'Schools', icon: School, component: SchoolsScreen },
    settingsTab,
  ],
  viewer: [dashboardTab, settingsTab],
};

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const { role } = useMembership();
  return (
    <Tab.Navigator
      tabBar={props => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      {TABS_BY_ROLE[role].map(({ name, icon: Icon, component }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`common.tabs.${name}`),
            tabBarIcon: ({ color, size }) => <Icon color={color} size={size} />,
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
