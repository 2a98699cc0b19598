import { covering } from '@hlm/api-client';
import {
  changedFields,
  formatForTeam,
  settingsOf,
  type Game,
  type GameFormat,
  type GameInput,
  type GamePatch,
  type TeamData,
} from '@hlm/shared';
import { newId } from '../../platform/ids';
import { editTeam, openTeamData } from '../team/openTeam';

/** Returns the new game's id. */
export function addGame(fields: Omit<GameInput, 'id'>): string {
  const id = newId();
  editTeam({ type: 'createGame', body: { ...fields, id } });
  return id;
}

const inFull = (format: GameFormat) => ({
  ...format,
  ...settingsOf(formatForTeam(format, openTeamData().team)),
});

/** Sends only what differs from `before`, setting by setting, so that a colleague's edits stay. */
export function changeGame(before: Game, { format, ...fields }: GamePatch): void {
  const settings = format ? changedFields(inFull(before.format), inFull(format)) : {};
  const changed = {
    ...changedFields(before, fields),
    ...(Object.keys(settings).length > 0 && { settings }),
  };
  if (Object.keys(changed).length === 0) return;
  // A score goes whole, so that two people's scores never mix into one that nobody entered.
  const { scoreFor, scoreAgainst } = fields;
  const score = ('scoreFor' in changed || 'scoreAgainst' in changed) && { scoreFor, scoreAgainst };
  editTeam({ type: 'updateGame', id: before.id, body: { ...changed, ...score } });
}

/** Deletes no more than the game held in `shown`, the team as the coach saw it when asked. */
export const removeGame = (id: string, shown: TeamData): void =>
  editTeam(covering({ type: 'deleteGame', id }, shown));
