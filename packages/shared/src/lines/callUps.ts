import { Refusal } from '../refusal';
import { jerseyTakenMessage } from '../roster/jerseys';
import type { PlannedLineup } from './gameLineup';
import {
  groupOfLine,
  groupOfPosition,
  LINE_KEYS,
  LINE_SLOTS,
  slotOfPlayer,
  type SlotKey,
  type SlotsPatch,
} from './slots';

type Tonight = Pick<PlannedLineup, 'slots' | 'players' | 'absentIds'>;

/** A call-up may wear the number of anyone who is absent, or not in the game. */
export function mustBeFreeTonight(
  { players, absentIds }: Tonight,
  jersey: number,
  playerId?: string,
): void {
  const isWorn = Object.entries(players).some(
    ([id, player]) => player.jersey === jersey && id !== playerId && !absentIds.includes(id),
  );
  if (isWorn) throw new Refusal(409, jerseyTakenMessage(jersey), 'jersey');
}

/**
 * A call-up takes an absent player's slot, first of all the one whose number they wear, or else a
 * hole in a line. With neither, the patch is empty and they are a spare.
 */
export function slotCallUp({ slots, players, absentIds }: Tonight, playerId: string): SlotsPatch {
  const callUp = players[playerId];
  if (!callUp || slotOfPlayer(slots, playerId)) return {};
  const group = groupOfPosition(callUp.position);
  const own = LINE_KEYS.filter((line) => groupOfLine(line) === group)
    .map((line): readonly SlotKey[] => LINE_SLOTS[line])
    .filter((line) => group === 'G' || line.some((slot) => slots[slot]))
    .flat();
  const vacated = own.filter((slot) => absentIds.includes(slots[slot] ?? ''));
  const slot =
    vacated.find((other) => players[slots[other] ?? '']?.jersey === callUp.jersey) ??
    vacated[0] ??
    own.find((other) => !slots[other]);
  return slot ? { [slot]: playerId } : {};
}
