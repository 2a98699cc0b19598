import {
  countOf,
  freeLinesName,
  gamesUsing,
  linesText,
  matchup,
  spotsOf,
  type Game,
  type LineConfig,
} from '@hlm/shared';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useMay, useSeasonRecords } from '../../hooks/useTeam';
import { attempt, share } from '../../stores/shell/feedback';
import { attachLineConfig, giveOwnLines } from '../../stores/season/lines';
import {
  ActionSheet,
  Box,
  Button,
  Card,
  useFormatMoment,
  IconButton,
  Placeholder,
  SectionLabel,
  Text,
} from '../kit';
import { AttachLinesSheet } from './AttachLinesSheet';
import { placementOf } from './board/placement';
import { listOfGames } from './labels';
import { SlotGrid } from './SlotGrid';
import { useSeasonLines } from './useSeasonLines';

interface GameLinesProps {
  game: Game;
  /** Their spots are shown as holes. */
  absentIds?: readonly string[];
}

/** A game's lines at a glance, and the ways to attach, change, edit and share them. */
export function GameLines({ game, absentIds }: GameLinesProps) {
  const navigation = useNavigation();
  const mayEdit = useMay('edit');
  const configs = useSeasonLines(game.seasonId);
  const roster = useSeasonRecords('players', game.seasonId);
  const games = useSeasonRecords('games', game.seasonId);
  const [opened, setSheet] = useState<'attach' | 'scope'>();
  const sheet = mayEdit ? opened : undefined;
  const config = configs.find(({ id }) => id === game.lineConfigId);
  const others = config ? gamesUsing(games, config.id).filter(({ id }) => id !== game.id) : [];

  const formatMoment = useFormatMoment();
  const date = formatMoment(game.startsAt, 'date');

  const close = () => setSheet(undefined);
  const openEditor = (lineConfigId: string) => navigation.navigate('LineEditor', { lineConfigId });
  const editOwn = () =>
    attempt(() => {
      const taken = configs.map(({ name }) => name);
      const id = giveOwnLines(game, freeLinesName(matchup(game), `, ${date}`, taken));
      if (id) openEditor(id);
    });
  const shareLines = (shared: LineConfig) => {
    const present = roster.filter(({ id }) => !absentIds?.includes(id));
    return share(linesText(`Lines ${matchup(game)}, ${date}`, spotsOf(shared), present));
  };

  return (
    <Box className="gap-2">
      <SectionLabel label="Lines">
        {config && mayEdit && (
          <Button
            kind="link"
            label="Change"
            spokenLabel="Change lines"
            onPress={() => setSheet('attach')}
          />
        )}
      </SectionLabel>
      {config ? (
        <Card className="gap-3 p-3">
          <Box className="flex-row items-center">
            <Box className="flex-1 gap-0.5">
              <Text variant="name">{config.name}</Text>
              <Text variant="detail">
                {others.length > 0
                  ? `Shared with ${countOf(others.length, 'other game')}`
                  : 'Used by this game only'}
              </Text>
            </Box>
            <IconButton
              icon="share-outline"
              label="Share lines"
              onPress={() => shareLines(config)}
            />
          </Box>
          <SlotGrid placement={placementOf(spotsOf(config), roster, absentIds)} />
          {mayEdit && (
            <Button
              kind="secondary"
              label="Edit lines"
              onPress={() => (others.length > 0 ? setSheet('scope') : openEditor(config.id))}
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
                <Button label="Attach lines" onPress={() => setSheet('attach')} />
              )}
              <Button
                kind={configs.length > 0 ? 'secondary' : 'primary'}
                label="Build lines for this game"
                onPress={editOwn}
              />
            </>
          )}
        </Placeholder>
      )}
      {sheet === 'attach' && (
        <AttachLinesSheet
          configs={configs}
          attachedId={config?.id}
          onPick={(id) => attempt(() => attachLineConfig(game.id, id))}
          onClose={close}
        />
      )}
      {sheet === 'scope' && config && (
        <ActionSheet
          title="This game, or all that use them?"
          onClose={close}
          actions={[
            {
              icon: 'copy-outline',
              label: 'This game only',
              detail: `It gets its own copy of “${config.name}”`,
              onPress: editOwn,
            },
            {
              icon: 'layers-outline',
              label: `All ${countOf(others.length + 1, 'game')}`,
              detail: `Also ${listOfGames(others, formatMoment)}`,
              onPress: () => openEditor(config.id),
            },
          ]}
        />
      )}
    </Box>
  );
}
