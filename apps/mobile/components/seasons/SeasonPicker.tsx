import { useSeason } from '../../hooks/useTeam';
import { Text } from '../kit';

export const SeasonPicker = () => <Text>{useSeason()?.label}</Text>;
