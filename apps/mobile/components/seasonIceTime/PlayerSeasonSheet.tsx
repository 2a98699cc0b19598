import {
  describeAppearance,
  describeSeasonRow,
  matchup,
  numberAndName,
  playerName,
  playerSeasonText,
  type Game,
  type Player,
  type SeasonRow,
} from '@hlm/shared';
import { Fragment } from 'react';
import { useSeason, useTeam } from '../../hooks/useTeam';
import { share } from '../../stores/shell/feedback';
import { Button, Card, Row, SectionLabel, Sheet, Text, useFormatMoment } from '../kit';

interface PlayerSeasonSheetProps {
  player: Player;
  /** The player's own. */
  rows: readonly SeasonRow[];
  onClose: () => void;
}

/** A player's games, and the same as text for their parent. */
export function PlayerSeasonSheet({ player, rows, onClose }: PlayerSeasonSheetProps) {
  const formatMoment = useFormatMoment();
  const teamName = useTeam(({ team }) => team.name);
  const heading = [playerName(player), teamName, useSeason()?.label].join(', ');
  const nameGame = (game: Game) => `${formatMoment(game.startsAt, 'date')} ${matchup(game)}`;
  return (
    <Sheet
      title={numberAndName(player)}
      onClose={onClose}
      footer={
        <>
          <Button
            icon="share-outline"
            label="Share these games"
            onPress={() => share(playerSeasonText(heading, rows, nameGame))}
          />
          <Text variant="detail" className="text-center">
            The text names no other player.
          </Text>
        </>
      }
    >
      {rows.map((row) => (
        <Fragment key={String(row.inNet)}>
          {row.inNet && <SectionLabel label="In net" />}
          <Text>{describeSeasonRow(row)}</Text>
          <Card>
            {row.appearances.map((appearance, index) => (
              <Row
                key={appearance.game.id}
                divided={index > 0}
                title={nameGame(appearance.game)}
                detail={describeAppearance(appearance)}
              />
            ))}
          </Card>
        </Fragment>
      ))}
    </Sheet>
  );
}
