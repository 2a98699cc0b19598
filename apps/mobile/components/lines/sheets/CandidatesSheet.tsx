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
import type { EditingProps } from './editingProps';

const HEADINGS: Record<Position | 'F', string> = {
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
  placement: { spots, roster },
  onChange,
  onClose,
}: EditingProps & { spot: SpotKey }) {
  const { ofPosition, others } = candidatesFor(spot, spots, roster);

  const row = (player: Player, index: number) => {
    const held = spotOfPlayer(spots, player.id, setOfSpot(spot)) ?? spotOfPlayer(spots, player.id);
    const whereabouts = held ? slotTitle(held) : 'Unassigned';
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
      {section(HEADINGS[isSlot(spot) ? positionOfSlot(spot) : groupOfSpot(spot)], ofPosition)}
      {section('Other positions', others)}
      {ofPosition.length + others.length === 0 && (
        <Text tone="muted">This season has no players yet. Add them on the Roster tab.</Text>
      )}
    </Sheet>
  );
}
