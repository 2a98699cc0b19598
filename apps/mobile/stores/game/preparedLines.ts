import {
  changedFields,
  may,
  recordingsOf,
  replayAlone,
  spotsOf,
  type Game,
  type Replay,
  type TeamData,
} from '@hlm/shared';
import { useAccount } from '../account/account';
import { deviceId } from '../account/device';
import { editGameLines } from '../season/gameLines';
import { attempt } from '../shell/feedback';
import { syncClient, useSync } from '../sync/sync';
import { useOpenTeam } from '../team/openTeam';
import { enter, logOf } from './gameLog';

/** Format 2 kept lines changed on the bench before a game in sessions that never began. */
function adopt(teamId: string, game: Game): void {
  const log = logOf(game.id);
  const prepared = recordingsOf(log).filter(
    ({ hasBegun, discard, opening, entries }) =>
      !hasBegun &&
      !discard &&
      opening.deviceId === deviceId() &&
      entries.some(({ type }) => type === 'change'),
  );
  const [first, last] = [prepared[0], prepared.at(-1)];
  if (!first || !last) return;
  const replay = replayAlone(log, last.sessionId) as Replay;
  const { slots, units } = replay.bench.lineup;
  editGameLines(game.id, changedFields(spotsOf(first.opening.lineup), spotsOf({ slots, units })));
  const taps = prepared.flatMap(({ entries }) => entries).filter(({ type }) => type === 'change');
  enter(teamId, game, replay, [{ type: 'undo', entryIds: taps.map(({ id }) => id) }]);
}

function editableTeam(): TeamData | undefined {
  const data = useSync.getState().teams[useOpenTeam.getState().teamId ?? ''];
  const own = data?.memberships.find(({ userId }) => userId === useAccount.getState().user?.id);
  return own && may(own.role, 'edit') ? data : undefined;
}

/** Makes such lines their game's own as each team is opened. Returns the function that stops it. */
export function keepPreparedLines(): () => void {
  let teamId: string | undefined;
  const waiting = new Map<string, Game>();

  function adoptLoaded(): void {
    for (const game of waiting.values()) {
      if (!teamId || !(game.id in useSync.getState().logs)) continue;
      waiting.delete(game.id);
      void attempt(() => adopt(teamId as string, game));
    }
  }

  function checkTeam(): void {
    const data = editableTeam();
    if (data?.team.id === teamId) return;
    teamId = data?.team.id;
    waiting.clear();
    if (!data) return;
    const wasOpenedHere = ({ id }: Game) =>
      id in useSync.getState().logs ||
      data.sessions.some((each) => each.gameId === id && each.deviceId === deviceId());
    for (const game of data.games.filter((g) => g.status === 'scheduled' && wasOpenedHere(g))) {
      waiting.set(game.id, game);
      // The device's own copy is all that it needs.
      syncClient()
        .loadLog(data.team.id, game.id)
        .catch(() => undefined);
    }
    adoptLoaded();
  }

  const stops = [
    useOpenTeam.subscribe(checkTeam),
    useAccount.subscribe(checkTeam),
    useSync.subscribe(adoptLoaded),
  ];
  return () => stops.forEach((stop) => stop());
}
