import {
  candidatesFor,
  numberAndName,
  placePlayer,
  playerName,
  positionOfSlot,
  slotOfPlayer,
  slotTitle,
  type Player,
  type Position,
  type SlotKey,
} from '@hlm/shared';
import { Card, JerseyCircle, PositionChip, Row, SectionLabel, Sheet, Text } from '../../kit';
import type { EditingProps } from './BoardSheet';

const HEADINGS: Record<Position, string> = {
  LW: 'Left wings',
  C: 'Centres',
  RW: 'Right wings',
  D: 'Defence',
  G: 'Goalies',
};

/** Who to put in an empty slot. */
export function CandidatesSheet({
  slot,
  lineup,
  onChange,
  onClose,
}: EditingProps & { slot: SlotKey }) {
  const { ofPosition, others } = candidatesFor(slot, lineup.slots, lineup.roster);

  const row = (player: Player, index: number) => {
    const held = slotOfPlayer(lineup.slots, player.id);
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
          onChange(placePlayer(lineup.slots, player.id, slot));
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
    <Sheet title={slotTitle(slot)} onClose={onClose}>
      {section(HEADINGS[positionOfSlot(slot)], ofPosition)}
      {section('Other positions', others)}
      {ofPosition.length + others.length === 0 && (
        <Text tone="muted">This season has no players yet. Add them on the Roster tab.</Text>
      )}
    </Sheet>
  );
}
