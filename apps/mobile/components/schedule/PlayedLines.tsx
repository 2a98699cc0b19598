import { slotOfPlayer, spotsOf, withNumbersWorn, type BenchState } from '@hlm/shared';
import { useSeasonRecords } from '../../hooks/useTeam';
import { Card, SectionLabel } from '../kit';
import { placementOf } from '../lines/board/placement';
import { SlotGrid } from '../lines/SlotGrid';

/** The lines and numbers in a game's log, whatever has become of the saved ones since. */
export function PlayedLines({ seasonId, bench }: { seasonId: string; bench: BenchState }) {
  const { lineup, groups } = bench;
  const spareIds = Object.keys(groups).filter((id) => !slotOfPlayer(lineup.slots, id));
  const roster = withNumbersWorn(useSeasonRecords('players', seasonId), lineup);
  return (
    <>
      <SectionLabel label="Lines as played" />
      <Card className="p-3">
        <SlotGrid placement={placementOf(spotsOf(lineup), roster)} spareIds={spareIds} />
      </Card>
    </>
  );
}
