import { matchup, type Game } from '@hlm/shared';
import { saveGameLines } from '../../stores/season/gameLines';
import { LinesEditor } from './LinesEditor';
import { shareGameLines } from './shareLines';
import { useGameLineup } from './useGameLineup';

/** Edits one game's lineup, among those who are here. */
export function GameLinesEditor({ game }: { game: Game }) {
  const { lineup, lines, roster } = useGameLineup(game);
  return (
    <LinesEditor
      title={matchup(game)}
      scope="This game only"
      lineConfigId={game.lineConfigId}
      lines={lines}
      players={roster}
      game={game}
      absentIds={lineup.absentIds}
      onSave={(move) => saveGameLines(game.id, move)}
      onShare={() => shareGameLines(game)}
    />
  );
}
