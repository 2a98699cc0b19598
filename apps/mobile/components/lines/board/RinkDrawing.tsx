import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect } from 'react-native-svg';
import { palette } from '../../../theme/tokens';
import type { Frame } from './frames';
import { ICE_END } from './rinkLayout';

const BOARDS = 3;
const RED = { stroke: palette.iceRed, strokeOpacity: 0.5, strokeWidth: 1.5 };
const BLUE = { stroke: palette.iceBlue, strokeOpacity: 0.55, strokeWidth: 1.5 };
const SPOT = { r: 3.5, fill: palette.iceRed, fillOpacity: 0.55 };

interface EndProps {
  width: number;
  corner: number;
  blueLine: number;
}

/** One end zone, drawn from the top. */
function End({ width, corner, blueLine }: EndProps) {
  const goalLine = ICE_END + 2;
  const inset = corner - Math.sqrt(corner ** 2 - (corner - goalLine) ** 2) + BOARDS;
  const radius = Math.min(width * 0.16, blueLine * 0.34);
  const spotY = goalLine + (blueLine - goalLine) * 0.47;
  const crease = Math.min(width * 0.075, blueLine * 0.18);
  return (
    <G fill="none">
      <Path
        d={`M${width / 2 - crease} ${goalLine}a${crease} ${crease} 0 0 0 ${2 * crease} 0`}
        fill={palette.iceBlue}
        fillOpacity={0.22}
        {...RED}
      />
      <Path d={`M${width / 2 - 15} ${goalLine}v-4q0-5 6-5h18q6 0 6 5v4`} {...RED} strokeWidth={2} />
      <Line x1={inset} x2={width - inset} y1={goalLine} y2={goalLine} {...RED} />
      {[0.25 * width, 0.75 * width].map((x) => (
        <G key={x}>
          <Circle cx={x} cy={spotY} r={radius} {...RED} />
          {[x - radius - 6, x + radius].map((hashX) => (
            <Path key={hashX} d={`M${hashX} ${spotY - 6}h6m-6 12h6`} {...RED} />
          ))}
          <Circle cx={x} cy={spotY} {...SPOT} />
        </G>
      ))}
      <Line x1={0} x2={width} y1={blueLine} y2={blueLine} {...BLUE} strokeWidth={4} />
    </G>
  );
}

/** The centre line parts the forwards from the defence, and the blue lines run between rows. */
export function RinkDrawing({ ice, rowHeight }: { ice: Frame; rowHeight: number }) {
  const { width, height } = ice;
  const corner = Math.min(96, width * 0.17);
  const middle = height / 2;
  const end = <End width={width} corner={corner} blueLine={middle - rowHeight} />;
  const outline = {
    x: BOARDS / 2,
    y: BOARDS / 2,
    width: width - BOARDS,
    height: height - BOARDS,
    rx: corner,
  };
  return (
    <View aria-hidden pointerEvents="none" className="absolute" style={ice}>
      <Svg width={width} height={height}>
        <Rect {...outline} fill={palette.ice} />
        {end}
        <G transform={`translate(0 ${height}) scale(1 -1)`}>{end}</G>
        <Circle cx={width / 2} cy={middle} r={rowHeight * 0.82} fill="none" {...BLUE} />
        <Line x1={0} x2={width} y1={middle} y2={middle} {...RED} strokeWidth={4} />
        <Rect {...outline} fill="none" stroke={palette.muted} strokeWidth={BOARDS} />
      </Svg>
    </View>
  );
}
