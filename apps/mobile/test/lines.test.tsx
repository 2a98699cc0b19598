import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';
import { drawerTileFrame, layOutBoard } from '../components/lines/board/layout';
import { useSync } from '../stores/sync';
import { launchOnPhone, press } from './support/phone';

jest.mock('../hooks/useIsWide', () => ({ useIsWide: () => false }));

// The test renderer's views have no native tags, which Reanimated warns of.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

const BOARD = { width: 390, height: 720 };
/** Where the board lies in the window. The app must work this out from the touch. */
const HEADER = 91;
const { rink, drawer } = layOutBoard(BOARD, 2);
const FIRST_SPARE = { ...drawerTileFrame(drawer, 0, 1), top: drawer.viewport.top };
const rowOf = (key) => rink.rows.find(({ line }) => line === key)!.handle;

async function openEditor() {
  const data = await launchOnPhone('Lines');
  await press(/^Game lines/);
  fireEvent(await screen.findByTestId('line-board'), 'layout', { nativeEvent: { layout: BOARD } });
  return data.lineConfigs[0].slots;
}

const savedPatches = () => useSync.getState().queue.map(({ write }) => write.body.slots);

/** A finger in the middle of `frame`, as the gesture of the piece at `piece` reports it. */
function touchOn(frame, piece) {
  const [x, y] = [frame.left + frame.width / 2, frame.top + frame.height / 2];
  return { absoluteX: x, absoluteY: y + HEADER, x: x - piece.left, y: y - piece.top };
}

const drag = (pieceId, from, to, ending: State = State.END) =>
  act(async () =>
    fireGestureHandler(getByGestureTestId(`hold-${pieceId}`), [
      { state: State.BEGAN, ...touchOn(from, from) },
      { state: State.ACTIVE, ...touchOn(from, from) },
      { state: State.ACTIVE, ...touchOn(to, from) },
      { state: ending, ...touchOn(to, from) },
    ]),
  );

test('each kind of drop saves one patch, with a tick at lift and drop', async () => {
  const { F1C, F2C, F3C } = await openEditor();
  jest.mocked(impactAsync).mockClear();
  await drag('F1C', rink.slots.F1C, rink.slots.F2C);
  expect(impactAsync).toHaveBeenCalledTimes(2);
  expect(screen.getByLabelText('Line 2 centre: 17 Léo Tremblay')).toBeOnTheScreen();

  await drag('F2C', rink.slots.F2C, drawer.frame);
  await drag('F1C', rink.slots.F1C, rink.slots.F2C);
  await drag(F1C, FIRST_SPARE, rink.slots.F3C);
  await drag(F3C, FIRST_SPARE, rink.slots.F1C);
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
  await drag('D1', rowOf('D1'), rowOf('D3'));
  await press('Undo');
  expect(savedPatches()).toEqual([
    { D1L: D3L, D1R: D3R, D3L: D1L, D3R: D1R },
    { D1L, D1R, D3L, D3R },
  ]);
});

test('an interrupted drag, or a drop off every target, changes nothing', async () => {
  await openEditor();
  await drag('F1C', rink.slots.F1C, rink.slots.F2C, State.CANCELLED);
  await drag('F1C', rink.slots.F1C, rowOf('F3'));
  await drag('F1', rowOf('F1'), rowOf('D1'));
  expect(savedPatches()).toEqual([]);
});

test('a tap slow enough to lift a player still opens their sheet', async () => {
  await openEditor();
  await drag('F1C', rink.slots.F1C, rink.slots.F1C);
  await press('Move to…');
  await press(/^Move to Pair 1 left defence/);
  expect(
    screen.getByLabelText('Pair 1 left defence: 17 Léo Tremblay, off position'),
  ).toBeOnTheScreen();
});

test('a slide drags in any direction, except along a part of the board that scrolls', async () => {
  await openEditor();
  const slideOf = (id) => getByGestureTestId(`slide-${id}`).config;
  expect(slideOf('F1C')).toMatchObject({ minDist: 8 });

  const layout = { width: 360, height: 520 };
  fireEvent(screen.getByTestId('line-board'), 'layout', { nativeEvent: { layout } });
  await waitFor(() =>
    expect(slideOf('F1C')).toMatchObject({ activeOffsetXEnd: 8, failOffsetYEnd: 16 }),
  );
  expect(slideOf('F1C')).not.toHaveProperty('minDist');
});
