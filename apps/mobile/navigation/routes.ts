import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export const TAB_NAMES = ['Roster', 'Lines', 'Schedule', 'Staff'] as const;
export type TabName = (typeof TAB_NAMES)[number];
export type TabRoutes = Record<TabName, undefined>;

/** Params are flat strings, since in a browser they are the address. */
export type StackRoutes = {
  TeamList: undefined;
  Settings: undefined;
  RefusedChanges: undefined;
  TeamHome: NavigatorScreenParams<TabRoutes> | undefined;
  ImportRoster: undefined;
  PasteRoster: undefined;
  LineEditor: { lineConfigId: string };
  GameDetail: { gameId: string };
  GameLines: { gameId: string };
  GameMode: { gameId: string };
  TonightLines: { gameId: string };
  /** Without `sessionId`, the recording that counts. */
  Summary: { gameId: string; sessionId?: string };
  /** Without `sessionId`, the recordings that count. Without `period`, the latest. */
  Changes: { gameId: string; sessionId?: string; period?: string };
  SeasonIceTime: undefined;
};
export type RouteName = keyof StackRoutes;
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}

export type Place = Exclude<RouteName, 'TeamHome'> | TabName;

/** Where Back leads from each place. */
const PARENTS: Record<Place, Place | undefined> = {
  TeamList: undefined,
  Settings: 'TeamList',
  RefusedChanges: 'TeamList',
  Roster: 'TeamList',
  Lines: 'TeamList',
  Schedule: 'TeamList',
  Staff: 'TeamList',
  ImportRoster: 'Roster',
  PasteRoster: 'Roster',
  LineEditor: 'Lines',
  GameDetail: 'Schedule',
  GameLines: 'GameDetail',
  GameMode: 'GameDetail',
  TonightLines: 'GameMode',
  Summary: 'GameDetail',
  Changes: 'GameDetail',
  SeasonIceTime: 'Schedule',
};

export const isPlace = (name: string | null): name is Place =>
  name !== null && Object.hasOwn(PARENTS, name);

const isTab = (place: Place): place is TabName => TAB_NAMES.some((name) => name === place);

/** The whole stack that leads to a place, for opening the app there. */
export function stackTo(place: Place, params: Record<string, string> = {}) {
  const routes: { name: RouteName; params?: object }[] = [];
  for (let at: Place | undefined = place; at; at = PARENTS[at]) {
    routes.unshift(
      isTab(at)
        ? { name: 'TeamHome', params: { screen: at } }
        : { name: at, params: at === 'TeamList' ? undefined : params },
    );
  }
  return { index: routes.length - 1, routes };
}
