import { useShallow } from 'zustand/react/shallow';
import { useAccount } from '../../stores/account/account';
import { useSync } from '../../stores/sync/sync';
import { Callout } from '../kit';

/** After a restore of the server, leads an owner to the staff of each of their teams. */
export function StaffToConfirm({ onOpen }: { onOpen: (teamId: string) => void }) {
  const userId = useAccount(({ user }) => user?.id);
  const teams = useSync(
    useShallow((state) =>
      Object.values(state.teams)
        .map(({ team }) => team)
        .filter(({ ownerId, staffUnconfirmed }) => staffUnconfirmed && ownerId === userId),
    ),
  );
  return teams.map(({ id, name }) => (
    <Callout
      key={id}
      stripe="amber"
      message={`The server was restored from a backup. Check who is on the staff of ${name}.`}
      action={{
        label: 'Check',
        spokenLabel: `Check the staff of ${name}`,
        onPress: () => onOpen(id),
      }}
    />
  ));
}
