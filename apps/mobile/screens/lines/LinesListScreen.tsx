import { changedFields, countOf, gamesUsing, idsOf, type LineConfig } from '@hlm/shared';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  ActionSheet,
  Button,
  IconButton,
  List,
  ListTitle,
  Placeholder,
  useFormatMoment,
} from '../../components/kit';
import { listOfGames } from '../../components/lines/labels';
import { LinesCard } from '../../components/lines/LinesCard';
import { LinesFormSheet } from '../../components/lines/LinesFormSheet';
import { shareLines } from '../../components/lines/shareLines';
import { useSeasonLines } from '../../components/lines/useSeasonLines';
import { COLUMN, Screen } from '../../components/shell/Screen';
import { useMay, useSeason, useSeasonRecords } from '../../hooks/useTeam';
import { askToConfirm, attempt } from '../../stores/shell/feedback';
import {
  createLineConfig,
  deleteLineConfig,
  duplicateLineConfig,
  updateLineConfig,
} from '../../stores/season/lines';

const CARDS_IN_VIEW = 7;

type OpenSheet = { type: 'new' } | { type: 'menu' | 'rename'; config: LineConfig };

export function LinesListScreen() {
  const navigation = useNavigation();
  const seasonId = useSeason()?.id;
  const configs = useSeasonLines();
  const games = useSeasonRecords('games');
  const formatMoment = useFormatMoment();
  const mayEdit = useMay('edit');
  const [opened, setSheet] = useState<OpenSheet>();
  const sheet = mayEdit ? opened : undefined;

  const close = () => setSheet(undefined);
  const startNew = () => setSheet({ type: 'new' });
  const openEditor = (lineConfigId: string) => navigation.navigate('LineEditor', { lineConfigId });

  const rename = (config: LineConfig, fields: Pick<LineConfig, 'name' | 'kind'>) => {
    const changes = changedFields(config, fields);
    if (Object.keys(changes).length > 0) updateLineConfig(config.id, changes);
  };

  const remove = async ({ id, name }: LineConfig) => {
    const users = gamesUsing(games, id);
    const isSure = await askToConfirm({
      title: `Delete “${name}”?`,
      message:
        users.length > 0
          ? `This leaves ${countOf(users.length, 'game')} without lines: ${listOfGames(users, formatMoment)}. Recorded ice time is kept.`
          : 'No game uses these lines.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isSure) await attempt(() => deleteLineConfig(id, idsOf(users)));
  };

  return (
    <>
      <Screen scrolls={false}>
        <List
          items={[...configs].sort((a, b) => b.updatedAt.localeCompare(a.updatedAt))}
          keyOf={({ id }) => id}
          firstCount={CARDS_IN_VIEW}
          contentClassName={`${COLUMN} gap-3`}
          header={
            <ListTitle title="Lines">
              {mayEdit && <IconButton filled icon="add" label="New lines" onPress={startNew} />}
            </ListTitle>
          }
          placeholder={
            <Placeholder
              icon="grid"
              title="No lines yet"
              message={
                mayEdit
                  ? 'Drag players onto the rink, and keep a set of lines for each game or practice.'
                  : 'Lines appear here once a coach has built them.'
              }
            >
              {mayEdit && <Button label="Build your first lines" onPress={startNew} />}
            </Placeholder>
          }
          renderItem={(config) => (
            <LinesCard
              config={config}
              gameCount={gamesUsing(games, config.id).length}
              onOpen={() => openEditor(config.id)}
              onMenu={mayEdit ? () => setSheet({ type: 'menu', config }) : undefined}
            />
          )}
        />
      </Screen>

      {sheet?.type === 'new' && seasonId && (
        <LinesFormSheet
          title="New lines"
          submitLabel="Create lines"
          takenNames={configs.map(({ name }) => name)}
          onSave={(fields) => openEditor(createLineConfig({ ...fields, seasonId }))}
          onClose={close}
        />
      )}
      {sheet?.type === 'rename' && (
        <LinesFormSheet
          title="Rename lines"
          submitLabel="Save"
          initial={{ name: sheet.config.name, kind: sheet.config.kind }}
          takenNames={configs.filter(({ id }) => id !== sheet.config.id).map(({ name }) => name)}
          onSave={(fields) => rename(sheet.config, fields)}
          onClose={close}
        />
      )}
      {sheet?.type === 'menu' && (
        <ActionSheet
          title={sheet.config.name}
          onClose={close}
          actions={[
            {
              label: 'Share',
              icon: 'share-outline',
              onPress: () => shareLines(sheet.config),
            },
            {
              label: 'Duplicate',
              icon: 'copy-outline',
              onPress: () => attempt(() => duplicateLineConfig(sheet.config.id)),
            },
            {
              label: 'Rename',
              icon: 'pencil',
              onPress: () => setSheet({ ...sheet, type: 'rename' }),
            },
            {
              label: 'Delete',
              icon: 'trash-outline',
              destructive: true,
              onPress: () => remove(sheet.config),
            },
          ]}
        />
      )}
    </>
  );
}
