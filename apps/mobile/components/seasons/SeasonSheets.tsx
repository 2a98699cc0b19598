import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useRecords } from '../../hooks/useTeam';
import { attempt } from '../../stores/shell/feedback';
import { makeSeasonCurrent } from '../../stores/season/seasons';
import { ActionSheet } from '../kit';
import { confirmSeasonRemoval } from './confirmSeasonRemoval';
import { NewSeasonSheet } from './NewSeasonSheet';
import { RenameSeasonSheet } from './RenameSeasonSheet';
import { SeasonList } from './SeasonList';

interface Step {
  name: 'list' | 'new' | 'options' | 'rename';
  seasonId?: string;
}

/** What the header's picker opens: the list of seasons, and the sheets that it leads to. */
export function SeasonSheets({ onClose }: { onClose: () => void }) {
  const navigation = useNavigation();
  const seasons = useRecords('seasons');
  const [step, setStep] = useState<Step>({ name: 'list' });
  const season = seasons.find(({ id }) => id === step.seasonId);
  const backToList = () => setStep({ name: 'list' });

  if (step.name === 'new') {
    const showRoster = () => navigation.navigate('TeamHome', { screen: 'Roster' });
    return <NewSeasonSheet side="next" onClose={onClose} onCreated={showRoster} />;
  }
  if (!season) {
    return (
      <SeasonList
        onNew={() => setStep({ name: 'new' })}
        onManage={(seasonId) => setStep({ name: 'options', seasonId })}
        onClose={onClose}
      />
    );
  }
  if (step.name === 'rename') return <RenameSeasonSheet season={season} onClose={backToList} />;
  return (
    <ActionSheet
      title={season.label}
      onClose={backToList}
      actions={[
        {
          label: 'Rename',
          icon: 'pencil',
          onPress: () => setStep({ name: 'rename', seasonId: season.id }),
        },
        !season.isCurrent && {
          label: 'Mark as current',
          detail: 'The team opens on it, for all staff',
          icon: 'flag',
          onPress: () => attempt(() => makeSeasonCurrent(season.id)),
        },
        seasons.length > 1 && {
          label: 'Delete season',
          icon: 'trash',
          destructive: true,
          onPress: () => confirmSeasonRemoval(season),
        },
      ]}
    />
  );
}
