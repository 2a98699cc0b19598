import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect } from 'react-native-svg';
import { palette } from '../../../theme/tokens';
import type { RinkLayout } from './layout';

const BOARDS = 2;
const RED = { stroke: palette.red, strokeOpacity: 0.35, strokeWidth: 1.5 };
const BLUE = { stroke: palette.blue, strokeOpacity: 0.5, strokeWidth: 1.5 };

interface EndProps {
  width: number;
  corner: number;
  blueLine: number;
}

/** One end zone, drawn from the top. */
function End({ width, corner, blueLine }: EndProps) {
  const goalLine = 22;
  const inset = corner - Math.sqrt(corner ** 2 - (corner - goalLine) ** 2);
  const radius = Math.min(width * 0.16, blueLine * 0.3);
  const spotY = (goalLine + blueLine) / 2;
  const crease = width * 0.07;
  return (
    <G fill="none">
      <Path
        d={`M${width / 2 - crease} ${goalLine}a${crease} ${crease} 0 0 0 ${2 * crease} 0`}
        fill={palette.blue}
        fillOpacity={0.25}
        {...RED}
      />
      <Rect x={width / 2 - crease * 0.6} y={10} width={crease * 1.2} height={12} rx={4} {...RED} />
      <Line x1={inset} x2={width - inset} y1={goalLine} y2={goalLine} {...RED} />
      {[0.26, 0.74].map((across) => (
        <G key={across}>
          <Circle cx={width * across} cy={spotY} r={radius} {...RED} />
          <Circle cx={width * across} cy={spotY} r={3} fill={palette.red} fillOpacity={0.35} />
        </G>
      ))}
      <Line x1={0} x2={width} y1={blueLine} y2={blueLine} {...BLUE} strokeWidth={4} />
    </G>
  );
}

/** The centre line parts the forwards from the defence, and the blue lines run between rows. */
export const RinkDrawing = memo(function RinkDrawing({ layout }: { layout: RinkLayout }) {
  const { width, height } = layout.ice;
  const pitch = layout.slots.G1.height + layout.rowGap;
  const corner = Math.min(72, width * 0.14);
  const middle = height / 2;
  const end = <End width={width} corner={corner} blueLine={middle - pitch} />;
  return (
    <View aria-hidden pointerEvents="none" className="absolute" style={layout.ice}>
      <Svg width={width} height={height}>
        <Rect
          x={BOARDS / 2}
          y={BOARDS / 2}
          width={width - BOARDS}
          height={height - BOARDS}
          rx={corner}
          fill={palette.blue}
          fillOpacity={0.1}
          {...BLUE}
          strokeWidth={BOARDS}
        />
        {end}
        <G transform={`translate(0 ${height}) scale(1 -1)`}>{end}</G>
        <Circle cx={width / 2} cy={middle} r={pitch * 0.8} fill="none" {...BLUE} />
        <Line x1={0} x2={width} y1={middle} y2={middle} {...RED} strokeWidth={4} />
      </Svg>
    </View>
  );
});
