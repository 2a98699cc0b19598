import { act, fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';
import { drawerBelow, drawerTileFrame } from '../components/lines/board/drawerLayout';
import { layOutRink } from '../components/lines/board/rinkLayout';
import { useSync } from '../stores/sync/sync';
import { launchOnPhone, press } from './support/phone';

jest.mock('../hooks/useIsWide', () => ({ useIsWide: () => false }));

// The test renderer's views have no native tags, which Reanimated warns of.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

const BOARD = { width: 390, height: 720 };
const drawer = drawerBelow(BOARD);
const { formations } = layOutRink(drawer.rinkViewport, 'lines', 1);
const FIRST_SPARE = { ...drawerTileFrame(drawer, 0, 1), top: drawer.viewport.top };
const rowOf = (key) => formations.find(({ line }) => line === key)!.handle;
const at = (key) =>
  formations.flatMap(({ spots }) => spots).find(({ spot }) => spot === key)!.frame;

async function openEditor() {
  const data = await launchOnPhone('Lines');
  await press(/^Game lines/);
  fireEvent(await screen.findByTestId('line-board'), 'layout', { nativeEvent: { layout: BOARD } });
  return data.lineConfigs[0].slots;
}

const savedPatches = () => useSync.getState().queue.map(({ write }) => write.body.slots);

/** Drags between two frames of the board. A gesture reports points within its own area. */
function drag(from, to, ending: State = State.END) {
  const area = from === FIRST_SPARE ? 'drawer' : 'rink';
  const areaTop = area === 'drawer' ? drawer.viewport.top : 0;
  const on = ({ left, top, width, height }) => ({
    x: left + width / 2,
    y: top + height / 2 - areaTop,
  });
  return act(async () =>
    fireGestureHandler(getByGestureTestId(`slide-${area}`), [
      { state: State.BEGAN, ...on(from) },
      { state: State.ACTIVE, ...on(from) },
      { state: State.ACTIVE, ...on(to) },
      { state: ending, ...on(to) },
    ]),
  );
}

test('each kind of drop saves one patch, with a tick at lift and drop', async () => {
  const { F1C, F2C, F3C } = await openEditor();
  jest.mocked(impactAsync).mockClear();
  await drag(at('F1C'), at('F2C'));
  expect(impactAsync).toHaveBeenCalledTimes(2);
  expect(screen.getByLabelText('Line 2 centre: 17 Léo Tremblay')).toBeOnTheScreen();

  await drag(at('F2C'), drawer.frame);
  await drag(at('F1C'), at('F2C'));
  await drag(FIRST_SPARE, at('F3C'));
  await drag(FIRST_SPARE, at('F1C'));
  expect(savedPatches()).toEqual([
    { F1C: F2C, F2C: F1C },
    { F2C: null },
    { F1C: null, F2C },
    { F3C: F1C },
    { F1C: F3C },
  ]);
  expect(screen.getByText('On device')).toBeOnTheScreen();
});

test('a pair dragged by its label trades places, and Undo puts it back', async () => {
  const { D1L, D1R, D3L, D3R } = await openEditor();
  await drag(rowOf('D1'), rowOf('D3'));
  expect(savedPatches()).toEqual([{ D1L: D3L, D1R: D3R, D3L: D1L, D3R: D1R }]);
  await press('Undo');
  expect(savedPatches()).toEqual([{ D1L, D1R, D3L, D3R }]);
});

test('an interrupted drag, or a drop off every target, changes nothing', async () => {
  await openEditor();
  await drag(at('F1C'), at('F2C'), State.CANCELLED);
  await drag(at('F1C'), rowOf('F3'));
  await drag(rowOf('F1'), rowOf('D1'));
  expect(savedPatches()).toEqual([]);
});

test('a tap slow enough to lift a player still opens their sheet', async () => {
  await openEditor();
  await drag(at('F1C'), at('F1C'));
  await press('Move to…');
  await press(/^Move to Pair 1 left defence/);
  expect(
    screen.getByLabelText('Pair 1 left defence: 17 Léo Tremblay, off position'),
  ).toBeOnTheScreen();
});

test('a line’s handle lies clear of Android’s back gesture, however narrow the phone', () => {
  for (const width of [320, 360, 412]) {
    const rink = layOutRink({ left: 0, top: 0, width, height: 500 }, 'lines', 0);
    for (const { handle, frame } of rink.formations) {
      expect(handle.left).toBeGreaterThanOrEqual(24);
      expect(frame.left + frame.width).toBeLessThanOrEqual(width - 24);
    }
  }
});
