import { countOf, inSeason, sortSeasons } from '@hlm/shared';
import { useMay, useRecords, useSeason } from '../../hooks/useTeam';
import { openSeason } from '../../stores/team/openTeam';
import { Button, Card, Icon, IconButton, Row, Sheet, Tag } from '../kit';

interface SeasonListProps {
  onNew: () => void;
  onManage: (seasonId: string) => void;
  onClose: () => void;
}

export function SeasonList({ onNew, onManage, onClose }: SeasonListProps) {
  const seasons = sortSeasons(useRecords('seasons')).reverse();
  const active = useRecords('players').filter(({ archived }) => !archived);
  const games = useRecords('games');
  const shownId = useSeason()?.id;
  const mayEdit = useMay('edit');
  const show = (seasonId: string) => {
    openSeason(seasonId);
    onClose();
  };
  return (
    <Sheet
      title="Seasons"
      onClose={onClose}
      footer={<Button icon="add" label="New season" onPress={onNew} disabled={!mayEdit} />}
    >
      <Card>
        {seasons.map(({ id, label, isCurrent }, index) => {
          const detail = `${countOf(inSeason(active, id).length, 'player')} · ${countOf(inSeason(games, id).length, 'game')}`;
          const isShown = id === shownId;
          return (
            <Row
              key={id}
              divided={index > 0}
              title={label}
              tag={isCurrent && <Tag label="Current" />}
              detail={detail}
              spokenLabel={[label, isCurrent && 'current', isShown && 'shown', detail]
                .filter(Boolean)
                .join(', ')}
              leading={
                <Icon
                  name={isShown ? 'radio-button-on' : 'radio-button-off'}
                  colour={isShown ? 'teal' : 'muted'}
                />
              }
              onPress={() => show(id)}
              control={
                <IconButton
                  icon="ellipsis-horizontal"
                  label={`Options for ${label}`}
                  onPress={() => onManage(id)}
                  disabled={!mayEdit}
                />
              }
            />
          );
        })}
      </Card>
    </Sheet>
  );
}
