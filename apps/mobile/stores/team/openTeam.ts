import type { Write } from '@hlm/api-client';
import type { Season, TeamData } from '@hlm/shared';
import { z } from 'zod';
import { create } from 'zustand';
import { deviceValues } from '../account/device';
import { useSync, syncClient } from '../sync/sync';

const STORED_CHOICE = 'open-team';
const choiceSchema = z.object({ teamId: z.string().optional(), seasonId: z.string().optional() });

/** The team and season that the screens show. With no season chosen, it is the current one. */
export const useOpenTeam = create<z.infer<typeof choiceSchema>>(() => ({}));

function choose(teamId?: string, seasonId?: string): void {
  useOpenTeam.setState({ teamId, seasonId });
  void deviceValues.write(STORED_CHOICE, { teamId, seasonId });
}

export const openTeam = (teamId: string, seasonId?: string): void => choose(teamId, seasonId);

export const openSeason = (seasonId: string): void =>
  choose(useOpenTeam.getState().teamId, seasonId);

export const clearOpenTeam = (): void => choose();

export async function restoreOpenTeam(): Promise<void> {
  useOpenTeam.setState((await deviceValues.read(STORED_CHOICE, choiceSchema)) ?? {}, true);
}

export const seasonShown = (seasons: readonly Season[], chosenId?: string): Season | undefined =>
  seasons.find(({ id }) => id === chosenId) ?? seasons.find((season) => season.isCurrent);

/** The open team as it stands, for actions. Screens use the hooks in `hooks/useTeam`. */
export function openTeamData(): TeamData {
  const data = useSync.getState().teams[useOpenTeam.getState().teamId ?? ''];
  if (!data) throw new Error('You are no longer on this team');
  return data;
}

/** Shows the edit at once and queues it, or throws the `Refusal` of the rule it breaks. */
export const editTeam = (edit: Write): void => syncClient().edit(openTeamData().team.id, edit);
