import {
  chartRowsOf,
  formatClock,
  lengthOf,
  nearestShift,
  periodName,
  periodShortName,
  type ClockReading,
  type LikelyMistake,
  type PlayedGame,
  type PlayedShift,
} from '@hlm/shared';
import { useRef } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { palette } from '../../theme/tokens';
import { Box, Card, Text, Touchable } from '../kit';
import { axisOf, CHART_WIDTH, chartPaths, ROW_HEIGHT, timeScale } from './chartLayout';

/** A bar is narrower than a fingertip, so a touch this many points from one is on it. */
const REACH = 10;

export interface ChartPoint extends ClockReading {
  shift: PlayedShift | undefined;
}

interface ShiftChartProps {
  game: PlayedGame;
  mistakes: readonly LikelyMistake[];
  /** Without it, the whole game. */
  period?: number;
  /** A keyboard or a screen reader presses at no point. */
  onPress: (point: ChartPoint | undefined) => void;
  disabled?: boolean;
}

/** A row for each player, and time across. */
export function ShiftChart({ game, mistakes, period, onPress, disabled }: ShiftChartProps) {
  const { format, periods } = game;
  const rows = chartRowsOf(game);
  const shownPeriod = periods.find((each) => each.period === period);
  const axis = shownPeriod && axisOf(shownPeriod);
  const scale = timeScale(axis ? [axis.span] : periods.filter((each) => lengthOf(each) > 0));
  const paths = chartPaths(rows, mistakes, scale);
  const height = rows.length * ROW_HEIGHT;

  const width = useRef(1);
  const touch = useRef<{ x: number; y: number }>(undefined);
  const noteTouch = ({ nativeEvent }: GestureResponderEvent) => {
    touch.current = { x: nativeEvent.locationX, y: nativeEvent.locationY };
    return false;
  };
  const press = () => {
    const [at, unitsPerPoint] = [touch.current, CHART_WIDTH / width.current];
    touch.current = undefined;
    const reading = at && scale.readingAt(at.x * unitsPerPoint);
    if (!reading) return onPress(undefined);
    const { shifts = [] } = rows[Math.floor(at.y / ROW_HEIGHT)] ?? {};
    const reachMs = (REACH * unitsPerPoint) / scale.perMs;
    onPress({ ...reading, shift: nearestShift(shifts, reading, reachMs) });
  };

  return (
    <Card className="flex-row gap-1.5 py-2 pl-1.5 pr-3">
      <Box className="w-5">
        {rows.map(({ playerId, jersey }) => (
          <Box key={playerId} className="items-end justify-center" style={{ height: ROW_HEIGHT }}>
            <Text variant="plain" tabular fixedSize={13} className="font-bold">
              {jersey ?? '–'}
            </Text>
          </Box>
        ))}
      </Box>
      <View
        className="flex-1"
        onLayout={({ nativeEvent }) => (width.current = nativeEvent.layout.width)}
        onStartShouldSetResponderCapture={noteTouch}
      >
        <Touchable
          aria-label={`Shift chart of the ${period ? periodName(format, period) : 'game'}`}
          disabled={disabled}
          onPress={press}
          className="min-h-11 gap-1"
        >
          <Svg
            width="100%"
            height={height}
            viewBox={`0 0 ${CHART_WIDTH} ${height}`}
            preserveAspectRatio="none"
          >
            <Path d={paths.tracks} fill={palette.page} />
            <Path d={paths.doubts} fill={palette.amber} fillOpacity={0.25} />
            <Path d={paths.F} fill={palette.teal} />
            <Path d={paths.D} fill={palette.blue} />
            <Path d={paths.G} fill={palette.muted} />
            <Path d={paths.long} fill={palette.amber} />
          </Svg>
          <Box className="flex-row justify-between">
            {axis
              ? axis.readings.map((clockMs) => (
                  <Text key={clockMs} variant="detail" tabular fixedSize={13}>
                    {formatClock(clockMs)}
                  </Text>
                ))
              : scale.columns.map((column) => (
                  <Box
                    key={column.period}
                    className="items-center"
                    style={{ width: `${(100 * column.width) / CHART_WIDTH}%` }}
                  >
                    <Text variant="detail" tabular fixedSize={13}>
                      {periodShortName(format, column.period)}
                    </Text>
                  </Box>
                ))}
          </Box>
        </Touchable>
      </View>
    </Card>
  );
}
