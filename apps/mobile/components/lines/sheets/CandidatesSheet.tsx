import {
  candidatesFor,
  numberAndName,
  placePlayer,
  playerName,
  positionOfSlot,
  groupOfSpot,
  isSlot,
  setOfSpot,
  spotOfPlayer,
  slotTitle,
  type Player,
  type Position,
  type SpotKey,
} from '@hlm/shared';
import { Card, JerseyCircle, PositionChip, Row, SectionLabel, Sheet, Text } from '../../kit';
import { withoutSlotTitle } from '../board/placement';
import type { EditingProps } from './editingProps';

const HEADINGS: Record<Position | 'F' | 'any', string> = {
  any: 'Skaters',
  F: 'Forwards',
  LW: 'Left wings',
  C: 'Centres',
  RW: 'Right wings',
  D: 'Defence',
  G: 'Goalies',
};

/** Who to put in an empty spot. */
export function CandidatesSheet({
  spot,
  placement,
  onChange,
  onClose,
}: EditingProps & { spot: SpotKey }) {
  const { spots, roster } = placement;
  const { ofPosition, others } = candidatesFor(spot, spots, roster);

  const row = (player: Player, index: number) => {
    const held = spotOfPlayer(spots, player.id, setOfSpot(spot)) ?? spotOfPlayer(spots, player.id);
    const whereabouts = held ? slotTitle(held) : withoutSlotTitle(placement);
    return (
      <Row
        key={player.id}
        divided={index > 0}
        leading={<JerseyCircle jersey={player.jersey} />}
        title={playerName(player)}
        tag={<PositionChip position={player.position} />}
        detail={player.shoots ? `${whereabouts} · Shoots ${player.shoots}` : whereabouts}
        detailTone={held ? 'muted' : 'teal'}
        spokenLabel={`${numberAndName(player)}, ${player.position}, ${whereabouts}`}
        onPress={() => {
          onChange(placePlayer(spots, player.id, spot));
          onClose();
        }}
      />
    );
  };
  const section = (label: string, players: Player[]) =>
    players.length > 0 && (
      <>
        <SectionLabel label={label} count={players.length} />
        <Card>{players.map(row)}</Card>
      </>
    );

  return (
    <Sheet title={slotTitle(spot)} onClose={onClose}>
      {section(
        HEADINGS[isSlot(spot) ? positionOfSlot(spot) : (groupOfSpot(spot) ?? 'any')],
        ofPosition,
      )}
      {section('Other positions', others)}
      {ofPosition.length + others.length === 0 && (
        <Text tone="muted">This season has no players yet. Add them on the Roster tab.</Text>
      )}
    </Sheet>
  );
}
