import { useWindowDimensions } from 'react-native';
import { useSeason } from '../../hooks/useTeam';
import { Icon, Text, Touchable } from '../kit';

/** The rest of the header is the team name's. */
const SHARE_OF_HEADER = 0.38;

/** The header's button. It names the season shown, in amber if that is not the current one. */
export function SeasonPicker({ onPress }: { onPress: () => void }) {
  const season = useSeason();
  const { width } = useWindowDimensions();
  if (!season) return null;
  const tone = season.isCurrent ? 'teal' : 'amber';
  return (
    <Touchable
      style={{ maxWidth: width * SHARE_OF_HEADER }}
      aria-label={`Season ${season.label}${season.isCurrent ? '' : ', not the current one'}`}
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-1 px-2"
    >
      <Text
        variant="name"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        className="shrink"
      >
        {season.label}
      </Text>
      <Icon name="chevron-down" size={16} colour={tone} />
    </Touchable>
  );
}
