import { useNavigation } from '@react-navigation/native';
import { useMay, useSeason } from '../../hooks/useTeam';
import { Button, Placeholder } from '../kit';

/** The ways to fill a roster that has no active player. */
export function EmptyRoster({ hasArchived, onAdd }: { hasArchived: boolean; onAdd: () => void }) {
  const navigation = useNavigation();
  const season = useSeason();
  const mayEdit = useMay('edit');
  const advice = hasArchived
    ? 'Restore players from Archived below, or add new ones.'
    : `Fill ${season?.label} from a spreadsheet, a league’s page or a message, or add players one by one.`;
  const viewersAdvice = hasArchived
    ? 'They are under Archived below.'
    : 'Players show here once a coach adds them.';
  return (
    <Placeholder
      icon={hasArchived ? 'archive' : 'shirt'}
      title={hasArchived ? 'Everyone is archived' : 'No players yet'}
      message={mayEdit ? advice : `${viewersAdvice} You have view-only access.`}
    >
      <Button
        label="Paste a list"
        disabled={!mayEdit}
        onPress={() => navigation.navigate('PasteRoster')}
      />
      <Button kind="secondary" label="Add player" disabled={!mayEdit} onPress={onAdd} />
      <Button
        kind="secondary"
        label="Import from previous season"
        disabled={!mayEdit}
        onPress={() => navigation.navigate('ImportRoster')}
      />
    </Placeholder>
  );
}
