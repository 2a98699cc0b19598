import Svg, { G, Path, Rect } from 'react-native-svg';
import { palette } from '../../../theme/tokens';
import { Box } from '../../kit';
import type { Frame } from './frames';
import { ICE_END } from './rinkLayout';

const BOARDS = 3;
const SPOT_RADIUS = 3.5;
const RED = { fill: 'none', stroke: palette.iceRed, strokeOpacity: 0.5, strokeWidth: 1.5 };
const BLUE = { fill: 'none', stroke: palette.iceBlue, strokeOpacity: 0.55, strokeWidth: 1.5 };

const circle = (x: number, y: number, r: number) =>
  `M${x - r} ${y}a${r} ${r} 0 0 0 ${2 * r} 0a${r} ${r} 0 0 0 ${-2 * r} 0`;

interface EndProps {
  width: number;
  corner: number;
  blueLine: number;
}

/** One end zone, drawn from the top, as one path for each kind of paint. */
function End({ width, corner, blueLine }: EndProps) {
  const goalLine = ICE_END + 2;
  const inset = corner - Math.sqrt(corner ** 2 - (corner - goalLine) ** 2) + BOARDS;
  const radius = Math.min(width * 0.16, blueLine * 0.34);
  const spotY = goalLine + (blueLine - goalLine) * 0.47;
  const spotsX = [0.25 * width, 0.75 * width];
  const creaseRadius = Math.min(width * 0.075, blueLine * 0.18);
  const crease = `M${width / 2 - creaseRadius} ${goalLine}a${creaseRadius} ${creaseRadius} 0 0 0 ${2 * creaseRadius} 0`;
  const net = `M${width / 2 - 15} ${goalLine}v-4q0-5 6-5h18q6 0 6 5v4`;
  const hashes = (x: number) => `M${x} ${spotY - 6}h6m-6 12h6`;
  const circles = spotsX.map(
    (x) => circle(x, spotY, radius) + hashes(x - radius - 6) + hashes(x + radius),
  );
  return (
    <>
      <Path d={crease} {...RED} fill={palette.iceBlue} fillOpacity={0.22} />
      <Path d={`M${inset} ${goalLine}H${width - inset}${net}${circles.join('')}`} {...RED} />
      <Path
        d={spotsX.map((x) => circle(x, spotY, SPOT_RADIUS)).join('')}
        fill={palette.iceRed}
        fillOpacity={0.55}
      />
    </>
  );
}

/** The centre line parts the forwards from the defence, and the blue lines run between rows. */
export function RinkDrawing({ ice, rowHeight }: { ice: Frame; rowHeight: number }) {
  const { width, height } = ice;
  const corner = Math.min(96, width * 0.17);
  const middle = height / 2;
  const end = <End width={width} corner={corner} blueLine={middle - rowHeight} />;
  const across = (y: number) => `M${BOARDS} ${y}H${width - BOARDS}`;
  return (
    <Box className="absolute" style={ice}>
      <Svg aria-hidden pointerEvents="none" width={width} height={height}>
        <Rect
          x={BOARDS / 2}
          y={BOARDS / 2}
          width={width - BOARDS}
          height={height - BOARDS}
          rx={corner}
          fill={palette.ice}
          stroke={palette.muted}
          strokeWidth={BOARDS}
        />
        {end}
        <G transform={`translate(0 ${height}) scale(1 -1)`}>{end}</G>
        <Path d={circle(width / 2, middle, rowHeight * 0.82)} {...BLUE} />
        <Path
          d={across(middle - rowHeight) + across(middle + rowHeight)}
          {...BLUE}
          strokeWidth={4}
        />
        <Path d={across(middle)} {...RED} strokeWidth={4} />
      </Svg>
    </Box>
  );
}
