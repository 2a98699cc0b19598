import { inSeason, openClashes, type Player, type TeamData } from '@hlm/shared';
import { useEditableTeams } from '../../../hooks/useEditableTeams';
import { NamesakeCard } from './NamesakeCard';
import { NumberCard } from './NumberCard';

const placeOf = ({ team, seasons }: TeamData, { seasonId }: Player) =>
  `${team.name} · ${seasons.find(({ id }) => id === seasonId)?.label}`;

/** One question for each player whom two staff's work left in doubt. Any editor can answer. */
export function ClashCards() {
  return useEditableTeams().flatMap((data) =>
    openClashes(data.players).map((clash) => {
      const { player } = clash;
      const shared = { teamId: data.team.id, place: placeOf(data, player) };
      return 'namesake' in clash ? (
        <NamesakeCard key={player.id} {...shared} {...clash} />
      ) : (
        <NumberCard
          key={player.id}
          {...shared}
          {...clash}
          roster={inSeason(data.players, player.seasonId)}
        />
      );
    }),
  );
}
