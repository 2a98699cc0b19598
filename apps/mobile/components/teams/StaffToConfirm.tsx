import { useSyncInView } from '../../hooks/useSyncInView';
import { useAccount } from '../../stores/account/account';
import { Callout } from '../kit';

/** After a restore of the server, leads an owner to the staff of each of their teams. */
export function StaffToConfirm({ onOpen }: { onOpen: (teamId: string) => void }) {
  const userId = useAccount(({ user }) => user?.id);
  const teams = Object.values(useSyncInView((state) => state.teams))
    .map(({ team }) => team)
    .filter(({ ownerId, staffUnconfirmed }) => staffUnconfirmed && ownerId === userId);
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
