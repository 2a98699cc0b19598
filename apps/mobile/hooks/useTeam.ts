import {
  inSeason,
  may,
  type Permission,
  type Player,
  type Role,
  type Season,
  type TeamData,
} from '@hlm/shared';
import { useAccount } from '../stores/account/account';
import { seasonShown, useOpenTeam } from '../stores/team/openTeam';
import { useSyncInView } from './useSyncInView';

/** A part of the open team; undefined for the moment between losing a team and leaving its screens. */
export function useTeam<Part>(select: (data: TeamData) => Part): Part | undefined {
  const teamId = useOpenTeam((choice) => choice.teamId);
  return useSyncInView(({ teams }) => {
    const data = teams[teamId ?? ''];
    return data && select(data);
  });
}

type Collection = 'memberships' | 'seasons' | 'players' | 'lineConfigs' | 'games' | 'sessions';
const NONE: never[] = [];

export const useRecords = <Name extends Collection>(name: Name): TeamData[Name] =>
  useTeam((data) => data[name]) ?? NONE;

export function useSeason(): Season | undefined {
  const chosenId = useOpenTeam((choice) => choice.seasonId);
  return useTeam(({ seasons }) => seasonShown(seasons, chosenId));
}

/** The players, lines or games of a season: by default, the one in the header's picker. */
export function useSeasonRecords<Name extends 'players' | 'lineConfigs' | 'games'>(
  name: Name,
  seasonId?: string,
): TeamData[Name] {
  const records: { seasonId: string }[] = useRecords(name);
  const shownId = useSeason()?.id;
  const id = seasonId ?? shownId ?? '';
  return inSeason(records, id) as TeamData[Name];
}

export const usePlayer = (playerId: string | null | undefined): Player | undefined =>
  useTeam(({ players }) => players.find(({ id }) => id === playerId));

export const roleOf = ({ memberships }: TeamData, userId: string | undefined): Role =>
  memberships.find((member) => member.userId === userId)?.role ?? 'viewer';

/** Follows a change of role at once. */
export function useMay(permission: Permission): boolean {
  const userId = useAccount(({ user }) => user?.id);
  return useTeam((data) => may(roleOf(data, userId), permission)) ?? false;
}
