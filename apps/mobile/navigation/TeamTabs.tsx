import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/kit';
import { SeasonPicker } from '../components/seasons/SeasonPicker';
import { SeasonSheets } from '../components/seasons/SeasonSheets';
import { useHeader } from '../hooks/useHeader';
import { useTeam } from '../hooks/useTeam';
import { LinesListScreen } from '../screens/lines/LinesListScreen';
import { RosterScreen } from '../screens/roster/RosterScreen';
import { ScheduleScreen } from '../screens/schedule/ScheduleScreen';
import { StaffScreen } from '../screens/staff/StaffScreen';
import { palette } from '../theme/tokens';
import type { TabName, TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

const ICONS: Record<TabName, IconName> = {
  Roster: 'shirt',
  Lines: 'grid',
  Schedule: 'calendar',
  Staff: 'people',
};
const TAB_BAR_HEIGHT = 56;

/** Team home. */
export function TeamTabs() {
  const { bottom } = useSafeAreaInsets();
  const [isPickingSeason, setIsPickingSeason] = useState(false);
  const picker = <SeasonPicker onPress={() => setIsPickingSeason(true)} />;
  useHeader(useTeam(({ team }) => team.name) ?? '', picker);
  return (
    <>
      <Tabs.Navigator
        backBehavior="none"
        screenOptions={({ route }) => ({
          headerShown: false,
          tabBarInactiveTintColor: palette.muted,
          tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
          tabBarLabelStyle: {
            fontFamily: 'System',
            fontSize: 12,
            lineHeight: 16,
            fontWeight: '600',
          },
          tabBarAccessibilityLabel: route.name,
          tabBarIcon: ({ focused }) => (
            <Icon name={ICONS[route.name]} colour={focused ? 'teal' : 'muted'} />
          ),
        })}
      >
        <Tabs.Screen name="Roster" component={RosterScreen} />
        <Tabs.Screen name="Lines" component={LinesListScreen} />
        <Tabs.Screen name="Schedule" component={ScheduleScreen} />
        <Tabs.Screen name="Staff" component={StaffScreen} />
      </Tabs.Navigator>
      {isPickingSeason && <SeasonSheets onClose={() => setIsPickingSeason(false)} />}
    </>
  );
}
