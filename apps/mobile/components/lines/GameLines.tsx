import { areOwnLines, countOf, gamesUsing, sparesToList, spotsOf, type Game } from '@hlm/shared';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useMay, useSeasonRecords } from '../../hooks/useTeam';
import { attachLineConfig } from '../../stores/season/lines';
import { attempt } from '../../stores/shell/feedback';
import { Box, Button, Card, IconButton, Placeholder, SectionLabel, Text } from '../kit';
import { AttachLinesSheet } from './AttachLinesSheet';
import { placementOf } from './board/placement';
import { shareGameLines } from './shareLines';
import { SlotGrid } from './SlotGrid';
import { useGameLineup } from './useGameLineup';
import { useSeasonLines } from './useSeasonLines';

/** A game's lines at a glance, and the ways to attach, change, edit and share them. */
export function GameLines({ game }: { game: Game }) {
  const navigation = useNavigation();
  const mayEdit = useMay('edit');
  const configs = useSeasonLines(game.seasonId);
  const games = useSeasonRecords('games', game.seasonId);
  const { lineup, roster } = useGameLineup(game);
  const [isAttaching, setIsAttaching] = useState(false);
  const config = configs.find(({ id }) => id === game.lineConfigId);
  const otherCount = config ? gamesUsing(games, config.id).length - 1 : 0;
  const here = roster.filter(({ id }) => !lineup.absentIds.includes(id));
  const scope = game.playedLines
    ? 'As they stood when the score was entered'
    : otherCount > 0
      ? `Shared with ${countOf(otherCount, 'other game')}`
      : 'Used by this game only';
  const edit = () => navigation.navigate('GameLines', { gameId: game.id });

  return (
    <Box className="gap-2">
      <SectionLabel label="Lines">
        {config && mayEdit && (
          <Button
            kind="link"
            label="Change"
            spokenLabel="Change lines"
            onPress={() => setIsAttaching(true)}
          />
        )}
      </SectionLabel>
      {config || game.playedLines ? (
        <Card className="gap-3 p-3">
          <Box className="flex-row items-center">
            <Box className="flex-1 gap-0.5">
              <Text variant="name">{config?.name ?? 'Lines as played'}</Text>
              <Text variant="detail">{scope}</Text>
            </Box>
            <IconButton
              icon="share-outline"
              label="Share lines"
              onPress={() => shareGameLines(game)}
            />
          </Box>
          <SlotGrid
            placement={placementOf(spotsOf(lineup), here)}
            spareIds={sparesToList(game, lineup)}
          />
          {mayEdit && <Button kind="secondary" label="Edit lines" onPress={edit} />}
          {mayEdit && config && !game.playedLines && !areOwnLines(config, game, games) && (
            <Button
              kind="link"
              label="Edit for all games"
              onPress={() => navigation.navigate('LineEditor', { lineConfigId: config.id })}
            />
          )}
        </Card>
      ) : (
        <Placeholder
          icon="grid"
          title="No lines attached"
          message={`Game mode needs lines. ${mayEdit ? 'Attach saved ones, or build them for this game.' : 'A coach can attach them.'}`}
        >
          {mayEdit && (
            <>
              {configs.length > 0 && (
                <Button
                  kind="secondary"
                  label="Attach lines"
                  onPress={() => setIsAttaching(true)}
                />
              )}
              <Button kind="secondary" label="Build lines for this game" onPress={edit} />
            </>
          )}
        </Placeholder>
      )}
      {isAttaching && mayEdit && (
        <AttachLinesSheet
          configs={configs}
          attachedId={config?.id}
          onPick={(id) => attempt(() => attachLineConfig(game.id, id))}
          onClose={() => setIsAttaching(false)}
        />
      )}
    </Box>
  );
}
