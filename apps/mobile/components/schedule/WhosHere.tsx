import { numberAndName, shortName, type Game, type Group, type Player } from '@hlm/shared';
import { useState } from 'react';
import { useMay } from '../../hooks/useTeam';
import { markAbsent } from '../../stores/season/gameLines';
import { attempt } from '../../stores/shell/feedback';
import { Box, Button, Card, Icon, Row, Text, Touchable } from '../kit';
import { useGameLineup } from '../lines/useGameLineup';
import { CallUpSheet } from '../roster/CallUpSheet';

const CALL_UPS: [Group, string][] = [
  ['F', 'Forward'],
  ['D', 'Defence'],
  ['G', 'Goalie'],
];

interface PlayerTickProps {
  player: Player;
  name: string;
  isHere: boolean;
  disabled: boolean;
  onPress: () => void;
}

function PlayerTick({ player, name, isHere, disabled, onPress }: PlayerTickProps) {
  return (
    <Box className="w-1/3 p-0.5">
      <Touchable
        role="checkbox"
        aria-label={`${numberAndName(player)} is here`}
        aria-checked={isHere}
        disabled={disabled}
        onPress={onPress}
        className={`min-h-12 flex-1 justify-center rounded-md border px-2 py-1 ${isHere ? 'border-raised bg-raised' : 'border-dashed border-red'}`}
      >
        <Box className="flex-row items-center justify-between">
          <Text
            variant="plain"
            tabular
            tone={isHere ? 'white' : 'muted'}
            className="text-16 font-bold"
          >
            {player.jersey}
          </Text>
          {isHere ? (
            <Icon name="checkmark" size={16} />
          ) : (
            <Text variant="detail" tone="red" numberOfLines={1} className="shrink">
              Absent
            </Text>
          )}
        </Box>
        <Text variant="detail" tone={isHere ? 'soft' : 'muted'} numberOfLines={1}>
          {name}
        </Text>
      </Touchable>
    </Box>
  );
}

/** Marks absences before a game. It unfolds in place, so there is nothing to save or close. */
export function WhosHere({ game }: { game: Game }) {
  const canEdit = useMay('edit');
  const { lineup, roster } = useGameLineup(game);
  const [isOpen, setIsOpen] = useState(false);
  const [callUpGroup, setCallUpGroup] = useState<Group>();
  const absent = roster.filter(({ id }) => lineup.absentIds.includes(id));
  // It stays one line long while the tiles show, so that none moves under a thumb.
  const numbers = isOpen ? '' : `: ${absent.map(({ jersey }) => jersey).join(', ')}`;
  const detail =
    absent.length === 0 ? `All ${roster.length} here` : `${absent.length} absent${numbers}`;
  if (roster.length === 0) return null;
  return (
    <Card>
      <Row
        title="Who’s here"
        detail={detail}
        leading={<Icon name="people" colour="muted" />}
        trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} />}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <Box className="flex-row flex-wrap px-2 pb-2">
          {roster.map((player) => {
            const isHere = !absent.includes(player);
            return (
              <PlayerTick
                key={player.id}
                player={player}
                name={shortName(player, roster)}
                isHere={isHere}
                disabled={!canEdit}
                onPress={() => attempt(() => markAbsent(game.id, player.id, isHere))}
              />
            );
          })}
        </Box>
      )}
      {isOpen && canEdit && (
        <Box className="flex-row flex-wrap items-center border-t border-raised pl-3 pr-1">
          <Text className="grow">Call up</Text>
          {CALL_UPS.map(([group, label]) => (
            <Button
              key={group}
              kind="link"
              label={label}
              spokenLabel={`Call up: ${label}`}
              onPress={() => setCallUpGroup(group)}
            />
          ))}
        </Box>
      )}
      {callUpGroup && (
        <CallUpSheet game={game} group={callUpGroup} onClose={() => setCallUpGroup(undefined)} />
      )}
    </Card>
  );
}
