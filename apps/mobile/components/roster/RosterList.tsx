import { sortByJersey, type Player } from '@hlm/shared';
import { useState, type ReactElement } from 'react';
import { Icon, List, SectionLabel, Touchable } from '../kit';
import { COLUMN } from '../shell/Screen';
import { placeIn } from './CardSlice';
import { RosterRow } from './RosterRow';
import { SwipeArea } from './SwipeToArchive';
import { useRowsInView } from './useRowsInView';

interface RosterListProps {
  players: Player[];
  mayEdit: boolean;
  header: ReactElement;
  onOpen: (playerId: string) => void;
}

const ARCHIVED_HEADING = 'archived';

const rowsOf = (players: Player[]) =>
  sortByJersey(players).map((player, index) => ({ player, ...placeIn(players, index) }));

/** The roster by number, and beneath it the archived players, folded away. */
export function RosterList({ players, mayEdit, header, onOpen }: RosterListProps) {
  const [showsArchived, setShowsArchived] = useState(false);
  const archived = players.filter((player) => player.archived);
  const items = [
    ...rowsOf(players.filter((player) => !player.archived)),
    ...(archived.length > 0 ? ([ARCHIVED_HEADING] as const) : []),
    ...(showsArchived ? rowsOf(archived) : []),
  ];

  const archivedHeading = (
    <Touchable
      aria-label={`Archived, ${archived.length}`}
      aria-expanded={showsArchived}
      onPress={() => setShowsArchived(!showsArchived)}
      className="mt-3 min-h-11 justify-center pr-2"
    >
      <SectionLabel label="Archived" count={archived.length}>
        <Icon name={showsArchived ? 'chevron-up' : 'chevron-down'} size={18} />
      </SectionLabel>
    </Touchable>
  );

  return (
    <SwipeArea>
      <List
        items={items}
        keyOf={(item) => (item === ARCHIVED_HEADING ? item : item.player.id)}
        firstCount={useRowsInView()}
        contentClassName={COLUMN}
        header={header}
        renderItem={(item) =>
          item === ARCHIVED_HEADING ? (
            archivedHeading
          ) : (
            <RosterRow {...item} mayEdit={mayEdit} onOpen={onOpen} />
          )
        }
      />
    </SwipeArea>
  );
}
