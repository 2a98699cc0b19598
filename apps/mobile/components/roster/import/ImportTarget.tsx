import { sameSeasonIn, type Season } from '@hlm/shared';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useHeader } from '../../../hooks/useHeader';
import { useMay, useRecords, useSeason } from '../../../hooks/useTeam';
import { Button, Placeholder, type IconName } from '../../kit';
import { Screen } from '../../shell/Screen';

interface ImportTargetProps {
  /** Opens the screen's title: "Import into 2026–27". */
  verb: string;
  children: (into: Season, leave: () => void) => ReactElement;
}

/** Gives a screen the season to import into, or says why there is none. */
export function ImportTarget({ verb, children }: ImportTargetProps) {
  const navigation = useNavigation();
  // Held from the start: if a colleague deletes the season, the import must not land in another.
  const [opened] = useState(useSeason());
  const seasons = useRecords('seasons');
  const into = opened && sameSeasonIn(seasons, opened);
  const mayEdit = useMay('edit');
  useHeader(into ? `${verb} into ${into.label}` : verb);

  const leave = () => navigation.isFocused() && navigation.goBack();
  const deadEnd = (icon: IconName, title: string, message: string) => (
    <Screen>
      <Placeholder icon={icon} title={title} message={message}>
        <Button kind="secondary" label="Go back" onPress={leave} />
      </Placeholder>
    </Screen>
  );

  if (!into)
    return deadEnd('calendar', 'This season was deleted', 'There is nothing to import into.');
  if (!mayEdit) return deadEnd('eye', 'View only', 'Ask the team’s owner for editing access.');
  return children(into, leave);
}
