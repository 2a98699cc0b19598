import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useLayoutEffect, useState } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { useTeam } from '../hooks/useTeam';
import { keepDataForOffline } from '../platform/offlineShell';
import { GameLinesScreen } from '../screens/lines/GameLinesScreen';
import { LineEditorScreen } from '../screens/lines/LineEditorScreen';
import { SettingsScreen } from '../screens/account/SettingsScreen';
import { RefusedChangesScreen } from '../screens/refused/RefusedChangesScreen';
import { ImportRosterScreen } from '../screens/roster/ImportRosterScreen';
import { PasteRosterScreen } from '../screens/roster/PasteRosterScreen';
import { ChangesScreen } from '../screens/game/ChangesScreen';
import { GameModeScreen } from '../screens/game/GameModeScreen';
import { SummaryScreen } from '../screens/game/SummaryScreen';
import { TonightLinesScreen } from '../screens/game/TonightLinesScreen';
import { GameDetailScreen } from '../screens/schedule/GameDetailScreen';
import { SeasonIceTimeScreen } from '../screens/schedule/SeasonIceTimeScreen';
import { TeamListScreen } from '../screens/teams/TeamListScreen';
import { selectRunningGame } from '../stores/game/runningGame';
import { useSync, watchTeam } from '../stores/sync/sync';
import { palette } from '../theme/tokens';
import { linking, stackFromAddress } from './addressBar';
import { HEADER_FITTINGS } from './headerFittings';
import { stackTo, type StackRoutes } from './routes';
import { putPageBeneath } from './systemBack';
import { TeamTabs } from './TeamTabs';
import { useInviteLink } from './useInviteLink';

// A phone does this by itself. Without it, a browser's hidden tabs still take the keyboard's focus.
if (Platform.OS === 'web') enableScreens();

const Stack = createNativeStackNavigator<StackRoutes>();

const THEME = {
  ...DarkTheme,
  colors: {
    primary: palette.teal,
    background: palette.page,
    card: palette.card,
    text: palette.white,
    border: palette.raised,
    notification: palette.red,
  },
};

const SCREEN_OPTIONS = {
  headerTintColor: palette.teal,
  headerTitleStyle: { color: palette.white, fontFamily: 'System', fontWeight: '700' },
  headerBackButtonDisplayMode: 'minimal',
  ...HEADER_FITTINGS,
} as const;

/** On iOS, the swipe that goes back would take every drag to the right. */
const DRAGGED_IN = { gestureEnabled: false };

const TAB_TITLE = { formatter: () => 'Hockey Lineup Manager' };

function openingStack() {
  const running = selectRunningGame(useSync.getState());
  if (running) return stackTo('GameMode', { gameId: running.game.id });
  return stackFromAddress() ?? stackTo('TeamList');
}

export function AppNavigator() {
  const [initialState] = useState(openingStack);
  useLayoutEffect(() => {
    if (initialState.routes.at(-1)?.name === 'GameMode') putPageBeneath();
  }, [initialState]);
  useEffect(keepDataForOffline, []);
  const navigation = useNavigationContainerRef<StackRoutes>();
  useInviteLink(navigation);
  const teamId = useTeam(({ team }) => team.id);
  // A team made offline has no socket until the server knows of it.
  const isOnServer = useSync(({ confirmed }) => teamId !== undefined && teamId in confirmed);
  useEffect(() => watchTeam(isOnServer ? teamId : undefined), [teamId, isOnServer]);

  const leaveLostTeam = () => {
    if (teamId || !navigation.isReady()) return;
    if (navigation.getRootState()?.routes.some(({ name }) => name === 'TeamHome'))
      navigation.resetRoot(stackTo('TeamList'));
  };
  useEffect(leaveLostTeam, [navigation, teamId]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={THEME}
      linking={linking}
      initialState={initialState}
      documentTitle={TAB_TITLE}
      onReady={leaveLostTeam}
      onStateChange={leaveLostTeam}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen
          name="TeamList"
          component={TeamListScreen}
          options={{ title: 'Lineup Manager' }}
        />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="RefusedChanges" component={RefusedChangesScreen} />
        <Stack.Screen name="TeamHome" component={TeamTabs} />
        <Stack.Screen name="LineEditor" component={LineEditorScreen} options={DRAGGED_IN} />
        <Stack.Screen name="GameLines" component={GameLinesScreen} options={DRAGGED_IN} />
        <Stack.Screen name="ImportRoster" component={ImportRosterScreen} />
        <Stack.Screen name="PasteRoster" component={PasteRosterScreen} />
        <Stack.Screen name="GameDetail" component={GameDetailScreen} />
        {/* A thumb that slides off the bench's left edge must not leave the game. */}
        <Stack.Screen
          name="GameMode"
          component={GameModeScreen}
          options={{ headerShown: false, gestureEnabled: false }}
        />
        <Stack.Screen name="TonightLines" component={TonightLinesScreen} options={DRAGGED_IN} />
        <Stack.Screen name="Summary" component={SummaryScreen} />
        <Stack.Screen name="Changes" component={ChangesScreen} />
        <Stack.Screen
          name="SeasonIceTime"
          component={SeasonIceTimeScreen}
          options={{ title: 'Season ice time' }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
