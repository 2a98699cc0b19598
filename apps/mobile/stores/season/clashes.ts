import { onePlayerOf, playerName, type Player, type PlayerPatch } from '@hlm/shared';
import { showToast } from '../shell/feedback';
import { syncClient } from '../sync/sync';

const change = (teamId: string, { id }: Player, body: PlayerPatch) =>
  syncClient().edit(teamId, { type: 'updatePlayer', id, body });

export function makeOnePlayer(teamId: string, player: Player, into: Player): void {
  const ifInDoubt = player.namesakeId === into.id || into.namesakeId === player.id;
  const body = { intoId: into.id, ifInDoubt };
  syncClient().edit(teamId, { type: 'mergePlayers', id: player.id, body });
  showToast(`${playerName(onePlayerOf(into, player))} is now one player`);
}

export const keepTwoPlayers = (teamId: string, player: Player): void =>
  change(teamId, player, { namesakeId: null });

export function giveNumber(teamId: string, player: Player, jersey: number): void {
  change(teamId, player, { jersey });
  showToast(`${playerName(player)} wears ${jersey}`);
}

/** Archived, so that any ice time keeps its name. */
export function leaveOut(teamId: string, player: Player): void {
  change(teamId, player, { archived: true });
  showToast(`Archived ${playerName(player)}`);
}
