import { numberAndName, playerName, type ImportRow } from '@hlm/shared';
import type { TextTone } from '../../kit';

/** The line under a player's name: what matters most about their row. */
export function describeRow(row: ImportRow): { text?: string; tone?: TextTone } {
  const { source, copy, namesake, jersey, problem } = row;
  if (copy?.archived) return { text: 'Imported, then archived' };
  if (copy) {
    const isRenamed = playerName(copy) !== playerName(source);
    return { text: isRenamed ? `Already imported as ${numberAndName(copy)}` : 'Already imported' };
  }
  const twin =
    namesake &&
    `Same name as number ${namesake.jersey} ${namesake.archived ? 'among the archived' : 'on the roster'}`;
  const withTwin = (text: string) => (twin ? `${text}. ${twin}` : text);
  if (problem) return { text: withTwin(problem), tone: 'amber' };
  if (jersey !== source.jersey)
    return { text: withTwin(`Was number ${source.jersey}`), tone: 'teal' };
  if (twin) return { text: twin, tone: 'blue' };
  if (source.archived) return { text: 'Archived in that season' };
  if (source.callUp) return { text: 'A call-up in that season' };
  return { text: source.shoots ? `Shoots ${source.shoots}` : undefined };
}
