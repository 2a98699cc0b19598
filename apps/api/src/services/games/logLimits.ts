import { LIMITS, mustFit, sum, type Entry } from '@hlm/shared';

const isFit = (entry: Entry) => entry.type === 'fit' || 'finish' in entry || 'rink' in entry;

const MENDS: Entry['type'][] = ['missed', 'replace', 'saveShift', 'deleteShift'];

const mendsIn = (entry: Entry) =>
  entry.type === 'retime' ? entry.moves.length : Number(MENDS.includes(entry.type));

/** A fit or a mend goes back over earlier entries, so a log full of them would hold up the server. */
export function mustFitInSession(held: readonly Entry[], added: readonly Entry[]): void {
  mustFit(held.length + added.length, LIMITS.entriesPerSession, 'entries in a recording');
  if (!added.some((entry) => isFit(entry) || mendsIn(entry) > 0)) return;
  const entries = [...held, ...added];
  mustFit(entries.filter(isFit).length, LIMITS.fitsPerSession, 'fits of the clock in a recording');
  mustFit(sum(entries.map(mendsIn)), LIMITS.mendsPerSession, 'mends in a recording');
}
