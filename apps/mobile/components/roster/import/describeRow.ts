import { haveSameName, numberAndName, playerName, type ImportRow } from '@hlm/shared';
import type { TextTone } from '../../kit';

function describeNamesake({ source, namesake, isSame }: ImportRow): string | undefined {
  if (!namesake) return undefined;
  if (!haveSameName(source, namesake))
    return isSame ? `Same player as ${numberAndName(namesake)}` : undefined;
  const place = namesake.archived ? 'among the archived' : 'on the roster';
  return `Same name as number ${namesake.jersey} ${place}`;
}

/** The line under a player's name: what matters most about their row. */
export function describeRow(row: ImportRow, note?: string): { text?: string; tone?: TextTone } {
  const { source, copy, jersey, problem } = row;
  if (copy?.archived) return { text: 'Imported, then archived' };
  if (copy) {
    const isRenamed = playerName(copy) !== playerName(source);
    return { text: isRenamed ? `Already imported as ${numberAndName(copy)}` : 'Already imported' };
  }
  const twin = describeNamesake(row);
  const withTwin = (text: string) => (twin ? `${text}. ${twin}` : text);
  if (problem) return { text: withTwin(problem), tone: 'amber' };
  if (twin && jersey === source.jersey) return { text: twin, tone: 'blue' };
  if (note) return { text: withTwin(note), tone: 'blue' };
  if (jersey !== source.jersey)
    return { text: withTwin(`Was number ${source.jersey}`), tone: 'teal' };
  if (source.archived) return { text: 'Archived in that season' };
  if (source.callUp) return { text: 'A call-up in that season' };
  return { text: source.shoots ? `Shoots ${source.shoots}` : undefined };
}
