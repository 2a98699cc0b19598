import { countOf } from '@hlm/shared';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useClashCount } from '../../hooks/useClashCount';
import { useSyncInView } from '../../hooks/useSyncInView';
import { stackTo } from '../../navigation/routes';
import { attempt } from '../../stores/shell/feedback';
import { restoreGame } from '../../stores/game/gameLog';
import { selectKeptGames } from '../../stores/game/keptGames';
import { openTeam } from '../../stores/team/openTeam';
import { selectRunningGame } from '../../stores/game/runningGame';
import {
  dismissUnreadable,
  OFFLINE_NOTICE,
  selectLogStatus,
  SIGN_IN_LATER_NOTICE,
} from '../../stores/sync/sync';
import { Box, Icon, Text, Touchable, type IconName, type Tone } from '../kit';
import { TINTS } from '../kit/tones';

interface NoticeProps {
  tone: Tone;
  icon: IconName;
  message: string;
  action?: { label: string; onPress: () => void };
}

function Notice({ tone, icon, message, action }: NoticeProps) {
  const classes = `flex-row items-center gap-2 px-4 py-1.5 ${TINTS[tone]}`;
  const content = (
    <>
      <Icon name={icon} size={16} colour={tone} />
      <Text variant="plain" tone={tone} className="flex-1 text-14 font-semibold">
        {message}
      </Text>
      {action && (
        <Text variant="plain" className="text-14 font-bold">
          {action.label}
        </Text>
      )}
    </>
  );
  if (!action)
    return (
      <Box role="status" className={classes}>
        {content}
      </Box>
    );
  return (
    <Touchable onPress={action.onPress} className={`min-h-11 ${classes}`}>
      {content}
    </Touchable>
  );
}

function RunningGameNotice() {
  const navigation = useNavigation();
  const game = useSyncInView((state) => selectRunningGame(state)?.game);
  const teamId = useSyncInView((state) => selectRunningGame(state)?.teamId);
  const { name, params = {} } = useRoute();
  const isMendingIt = name === 'Changes' && 'gameId' in params && params.gameId === game?.id;
  if (!game || !teamId || isMendingIt) return null;
  const returnToBench = () => {
    openTeam(teamId, game.seasonId);
    (navigation.getParent() ?? navigation).reset(stackTo('GameMode', { gameId: game.id }));
  };
  return (
    <Notice
      tone="teal"
      icon="stopwatch"
      message={`Tracking the ${game.opponent} game`}
      action={{ label: 'Back to game', onPress: returnToBench }}
    />
  );
}

const CANT_SAVE =
  'This device can’t save. Free some space, and keep the app open until it has synced.';

/** Says so if a game's taps can't be saved, or the server won't take them. */
export function RecordingNotice({ gameId }: { gameId: string }) {
  const isUnsaved = useSyncInView(({ unsaved }) => unsaved.length > 0);
  const reason = useSyncInView((state) => selectLogStatus(state, gameId).reason);
  const isDeleted = useSyncInView(({ logs }) => logs[gameId]?.refusal?.cause === 'gameDeleted');
  if (isUnsaved) return <Notice tone="red" icon="warning" message={CANT_SAVE} />;
  if (!reason) return null;
  const restore = { label: 'Restore', onPress: () => void attempt(() => restoreGame(gameId)) };
  return (
    <Notice
      tone="red"
      icon="alert-circle"
      message={`${reason} Your taps are kept on this device.`}
      action={isDeleted ? restore : undefined}
    />
  );
}

/** What the coach should know on any screen: a running game, no connection, changes at risk. */
export function Notices() {
  const navigation = useNavigation();
  const { name: screen } = useRoute();
  const isOffline = useSyncInView(({ connection }) => connection === 'offline');
  const isSignedOut = useSyncInView(({ connection }) => connection === 'signedOut');
  const problem = useSyncInView((state) => state.problem);
  const refusedCount = useSyncInView(
    (state) => state.refused.length + selectKeptGames(state).length,
  );
  const clashCount = useClashCount();
  const isUnsaved = useSyncInView(({ unsaved }) => unsaved.length > 0);
  const hasUnreadable = useSyncInView(({ unreadable }) => unreadable.length > 0);
  return (
    <Box>
      {screen !== 'TonightLines' && <RunningGameNotice />}
      {isSignedOut && <Notice tone="amber" icon="key" message={SIGN_IN_LATER_NOTICE} />}
      {isOffline && <Notice tone="amber" icon="cloud-offline" message={OFFLINE_NOTICE} />}
      {problem && !isOffline && <Notice tone="red" icon="warning" message={problem} />}
      {/* The summary has a `RecordingNotice`, which says the same. */}
      {isUnsaved && screen !== 'Summary' && (
        <Notice tone="red" icon="warning" message={CANT_SAVE} />
      )}
      {hasUnreadable && (
        <Notice
          tone="red"
          icon="warning"
          message="Some data on this device couldn’t be read, and was set aside."
          action={{ label: 'OK', onPress: dismissUnreadable }}
        />
      )}
      {refusedCount > 0 && screen !== 'RefusedChanges' && (
        <Notice
          tone="red"
          icon="alert-circle"
          message={`${countOf(refusedCount, 'change')} didn’t sync`}
          action={{ label: 'Review', onPress: () => navigation.navigate('RefusedChanges') }}
        />
      )}
      {clashCount > 0 && screen !== 'RefusedChanges' && (
        <Notice
          tone="amber"
          icon="shirt"
          message={`${countOf(clashCount, 'player')} to check`}
          action={{ label: 'Review', onPress: () => navigation.navigate('RefusedChanges') }}
        />
      )}
    </Box>
  );
}
