import { ImportTarget } from '../../components/roster/import/ImportTarget';
import { PastedChecklist } from '../../components/roster/import/PastedChecklist';

export function PasteRosterScreen() {
  return (
    <ImportTarget verb="Paste">
      {(into, leave) => <PastedChecklist intoId={into.id} onDone={leave} />}
    </ImportTarget>
  );
}
