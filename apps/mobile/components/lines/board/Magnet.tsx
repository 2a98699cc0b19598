import { slotMark, type SpotKey } from '@hlm/shared';
import { Box, Text } from '../../kit';
import type { Face } from './placement';
import { MAX_TEXT_SCALE } from './Tile';

interface MagnetProps extends Face {
  spot: SpotKey;
  discSize: number;
  /** Its player is being dragged. */
  isLeft: boolean;
}

const DISCS = {
  empty: 'border-2 border-dashed border-slate/60 bg-ice',
  left: 'border-2 border-dashed border-slate bg-teal/40',
  placed: 'bg-page',
  offPosition: 'border-[3px] border-amber bg-page',
  out: 'border-2 border-slate bg-ice',
};

function lookOf({ player, isLeft, isOut, isOffPosition }: MagnetProps): keyof typeof DISCS {
  if (isLeft) return 'left';
  if (!player) return 'empty';
  if (isOut) return 'out';
  return isOffPosition ? 'offPosition' : 'placed';
}

/** A spot on the ice, as on a coach's board: a numbered disc with the name beneath. */
export function Magnet(props: MagnetProps) {
  const { spot, name, player, discSize } = props;
  const look = lookOf(props);
  const isEmpty = look === 'empty' || look === 'left';
  const isGoalie = spot === 'G1' || spot === 'G2';
  const mark = isGoalie ? 'G' : slotMark(spot);
  const caption = isEmpty ? isGoalie && slotMark(spot) : name;
  const badge = look === 'out' ? 'OUT' : look === 'offPosition' && player?.position;
  return (
    <>
      <Box
        data-testid={look === 'left' ? 'ghost' : undefined}
        className={`items-center justify-center rounded-full ${DISCS[look]}`}
        style={{ width: discSize, height: discSize }}
      >
        <Text
          variant="plain"
          tone={isEmpty || look === 'out' ? 'slate' : 'white'}
          tabular
          fixedSize={Math.round(4 + discSize * (isEmpty ? 0.24 : 0.38))}
          className="font-bold"
        >
          {isEmpty ? mark : player?.jersey}
        </Text>
      </Box>
      <Text
        variant="plain"
        tone={isEmpty || look === 'out' ? 'slate' : 'page'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        className={`rounded-sm px-0.5 font-semibold leading-[1.2] ${discSize > 40 ? 'text-15' : 'text-13'} ${caption ? 'bg-ice/80' : ''}`}
      >
        {caption || ' '}
      </Text>
      {badge && (
        <Box
          className={`absolute left-1/2 top-0.5 ml-2.5 rounded-sm px-1 ${look === 'out' ? 'bg-red' : 'bg-amber'}`}
        >
          <Text variant="plain" tone="page" fixedSize={11} className="py-0.5 font-bold">
            {badge}
          </Text>
        </Box>
      )}
    </>
  );
}
