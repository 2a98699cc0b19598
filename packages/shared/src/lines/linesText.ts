import { shortName } from '../roster/names';
import type { LineConfig } from '../schemas/lineConfig';
import type { Player } from '../schemas/player';
import { lineTitle, slotMark, slotTitle, UNIT_KIND_TITLES } from './labels';
import { spotsOfLine, type LineOrUnit } from './moves';
import { spareIdsOf, spotsHeldBy, unitOfSpot, type SpotKey, type Spots } from './spots';
import { UNIT_KINDS, type UnitKind } from './units';

type Section = [heading: string, lines: readonly LineOrUnit[]];

const SKATERS: Section[] = [
  ['Forwards', ['F1', 'F2', 'F3', 'F4']],
  ['Defence', ['D1', 'D2', 'D3']],
];
const GOALIES_AND_UNITS: Section[] = [
  ['Goalies', ['G1', 'G2']],
  ...(Object.keys(UNIT_KINDS) as UnitKind[]).map((kind): Section => [
    UNIT_KIND_TITLES[kind],
    UNIT_KINDS[kind],
  ]),
];

const headed = (heading: string, rows: string[]) =>
  rows.length > 0 ? [[heading.toUpperCase(), ...rows].join('\n')] : [];

/** The lines for a team chat. Empty lines are left out, and nothing relies on columns lining up. */
export function linesText(
  title: string,
  spots: Spots,
  roster: readonly Player[],
  spareIds: readonly string[] = spareIdsOf(spots),
): string {
  const nameOf = (playerId: string | null | undefined) => {
    const player = roster.find(({ id }) => id === playerId);
    return player && `#${player.jersey} ${shortName(player, roster)}`;
  };
  const nameAt = (spot: SpotKey) => nameOf(spots[spot]) ?? `(${slotMark(spot)} open)`;
  const section = ([heading, lines]: Section) =>
    headed(
      heading,
      lines
        .filter((line) => spotsOfLine(line).some((spot) => spots[spot]))
        .map((line) => `${lineTitle(line)}: ${spotsOfLine(line).map(nameAt).join(' – ')}`),
    );
  return [
    title,
    ...SKATERS.flatMap(section),
    ...headed(
      'Spares',
      spareIds.flatMap((id) => nameOf(id) ?? []),
    ),
    ...GOALIES_AND_UNITS.flatMap(section),
  ].join('\n\n');
}

const CONFIGS_NAMED = 2;

/** "“Home” (Line 1 centre, PP1), “Away” (Line 2 centre) and 3 more", or nothing if in no lines. */
export function linesLeftBy(configs: readonly LineConfig[], playerId: string): string | undefined {
  const left = configs.flatMap((config) => {
    const places = spotsHeldBy(config, playerId).map((spot) => unitOfSpot(spot) ?? slotTitle(spot));
    return places.length > 0 ? `“${config.name}” (${places.join(', ')})` : [];
  });
  const more = left.length > CONFIGS_NAMED ? ` and ${left.length - CONFIGS_NAMED} more` : '';
  return left.length > 0 ? left.slice(0, CONFIGS_NAMED).join(', ') + more : undefined;
}
