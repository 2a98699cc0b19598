import { covering } from '@hlm/api-client';
import { idsOf, Refusal, seasonLabelled, type TeamData } from '@hlm/shared';
import { newId } from '../../platform/ids';
import { editTeam, openSeason, openTeamData } from '../team/openTeam';

/** Checked on the device alone. Two staff who add one label offline get one season. */
function mustBeUnused(label: string, ownId?: string): void {
  const others = openTeamData().seasons.filter(({ id }) => id !== ownId);
  const twin = seasonLabelled(others, label);
  if (twin) throw new Refusal(409, `There is already a season called ${twin.label}`, 'label');
}

export function startSeason(label: string, isCurrent: boolean): void {
  mustBeUnused(label);
  const { team, seasons } = openTeamData();
  const body = { id: newId(), teamId: team.id, label, isCurrent, apartFrom: idsOf(seasons) };
  editTeam({ type: 'createSeason', body });
  openSeason(body.id);
}

export function renameSeason(id: string, label: string): void {
  mustBeUnused(label, id);
  editTeam({ type: 'updateSeason', id, body: { label } });
}

export const makeSeasonCurrent = (id: string): void =>
  editTeam({ type: 'updateSeason', id, body: { isCurrent: true } });

/** Deletes no more than the season held in `shown`, the team as the coach saw it when asked. */
export function removeSeason(id: string, shown: TeamData): void {
  editTeam(covering({ type: 'deleteSeason', id }, shown));
}
