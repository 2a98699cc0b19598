import { countOf, freeLinesName, matchup, type Game, type LineConfig } from '@hlm/shared';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useMay, useSeasonRecords } from '../../hooks/useTeam';
import { askToConfirm, attempt } from '../../stores/feedback';
import { attachLines, gamesUsing, giveOwnLines } from '../../stores/lines';
import { Box, Button, Card, formatMoment, Placeholder, SectionLabel, Text } from '../kit';
import { WhileFocused } from '../shell/WhileFocused';
import { AttachLinesSheet } from './AttachLinesSheet';
import { listOfGames } from './labels';
import { SlotGrid } from './SlotGrid';

/** A game's lines at a glance, and the ways to attach, change and edit them. */
export function GameLines({ game }: { game: Game }) {
  const navigation = useNavigation();
  const mayEdit = useMay('edit');
  const configs = useSeasonRecords('lineConfigs', game.seasonId);
  const roster = useSeasonRecords('players', game.seasonId);
  const games = useSeasonRecords('games', game.seasonId);
  const [isChoosing, setIsChoosing] = useState(false);
  const config = configs.find(({ id }) => id === game.lineConfigId);
  const others = config ? gamesUsing(games, config.id).filter(({ id }) => id !== game.id) : [];

  const openEditor = (lineConfigId: string) => navigation.navigate('LineEditor', { lineConfigId });

  const nameAmong = (taken: string[]) =>
    freeLinesName(matchup(game), `, ${formatMoment(game.startsAt, 'date')}`, taken);
  const isOwn = others.length === 0 && config?.name.startsWith(nameAmong([]));
  const makeOwn = (source?: LineConfig) =>
    attempt(() => {
      const id = giveOwnLines(game, nameAmong(configs.map(({ name }) => name)), source?.slots);
      if (id) openEditor(id);
    });

  const edit = async ({ id, name }: LineConfig) => {
    const isMeant =
      others.length === 0 ||
      (await askToConfirm({
        title: `Edit for ${countOf(others.length + 1, 'game')}?`,
        message: `“${name}” is also used by ${listOfGames(others)}. To change only this game, use “Customise for this game”.`,
        confirmLabel: 'Edit for all',
      }));
    if (isMeant) openEditor(id);
  };

  return (
    <WhileFocused>
      <Box className="gap-2">
        <SectionLabel label="Lines">
          {config && mayEdit && (
            <Button
              kind="link"
              label="Change"
              spokenLabel="Change lines"
              onPress={() => setIsChoosing(true)}
            />
          )}
        </SectionLabel>
        {config ? (
          <Card className="gap-3 p-3">
            <Box className="gap-0.5">
              <Text variant="name">{config.name}</Text>
              <Text variant="detail">
                {others.length > 0
                  ? `Shared with ${countOf(others.length, 'other game')}`
                  : 'Used by this game only'}
              </Text>
            </Box>
            <SlotGrid lineup={{ slots: config.slots, roster }} />
            {mayEdit && (
              <Box className="flex-row flex-wrap gap-2">
                {!isOwn && (
                  <Button
                    kind="secondary"
                    label="Customise for this game"
                    onPress={() => makeOwn(config)}
                    className="grow"
                  />
                )}
                <Button
                  kind="secondary"
                  label="Edit lines"
                  onPress={() => edit(config)}
                  className="grow"
                />
              </Box>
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
                  <Button label="Attach lines" onPress={() => setIsChoosing(true)} />
                )}
                <Button
                  kind={configs.length > 0 ? 'secondary' : 'primary'}
                  label="Build lines for this game"
                  onPress={() => makeOwn()}
                />
              </>
            )}
          </Placeholder>
        )}
        {isChoosing && mayEdit && (
          <AttachLinesSheet
            configs={configs}
            attachedId={config?.id}
            onPick={(id) => attempt(() => attachLines(game.id, id))}
            onClose={() => setIsChoosing(false)}
          />
        )}
      </Box>
    </WhileFocused>
  );
}
