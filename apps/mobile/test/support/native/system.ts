// What the phone tells the app by itself, once it has drawn a commit.
import { AppState, Dimensions, Platform } from 'react-native';
import { device, type Device } from './device';
import { modalView, placedViews } from './screen';
import { commitListeners, emit, reactProps } from './shadowTree';

/** A Modal comes and goes some time after React asks. */
const PRESENTING_MS = 60;

const told = new Map<number, string>();
let isReportDue = false;
let isModalWanted = false;
export const system = { isModalPresented: false };

function reportLayouts() {
  for (const { view, inParent: layout } of placedViews().values()) {
    const { onInsetsChange } = reactProps(view);
    if (!view.props.onLayout && !onInsetsChange) continue;
    if (told.get(view.tag) === JSON.stringify(layout)) continue;
    told.set(view.tag, JSON.stringify(layout));
    if (view.props.onLayout) emit(view, 'topLayout', { layout });
    onInsetsChange?.({ nativeEvent: { insets: device.insets, frame: layout } });
  }
}

function presentModal() {
  const isWanted = !!modalView()?.props.visible;
  if (isWanted === isModalWanted) return;
  isModalWanted = isWanted;
  setTimeout(() => {
    const modal = modalView();
    system.isModalPresented = isWanted;
    if (modal && (isWanted || Platform.OS === 'ios'))
      emit(modal, isWanted ? 'topShow' : 'topDismiss');
  }, PRESENTING_MS);
}

function reportSoon() {
  // Android's dialog goes with the commit itself.
  if (Platform.OS === 'android' && !modalView()?.props.visible) system.isModalPresented = false;
  if (isReportDue) return;
  isReportDue = true;
  setImmediate(() => {
    isReportDue = false;
    reportLayouts();
    presentModal();
  });
}
commitListeners.add(reportSoon);

/** Resolves once a turn of the event loop has passed with nothing drawn, and no Modal is on its way. */
export async function drawn(): Promise<void> {
  let hasCommitted = true;
  const note = () => (hasCommitted = true);
  commitListeners.add(note);
  while (hasCommitted || isReportDue || isModalWanted !== system.isModalPresented) {
    hasCommitted = false;
    await new Promise((resolve) => setTimeout(resolve, 2));
    await new Promise(setImmediate);
  }
  commitListeners.delete(note);
}

export async function changeDevice(to: Device): Promise<void> {
  Object.assign(device, to);
  const window = { width: to.width, height: to.height, scale: 2, fontScale: to.fontScale };
  Dimensions.set({ window, screen: window });
  reportSoon();
  await drawn();
}

const appStateListeners = new Set<(state: 'active') => void>();
jest.mocked(AppState.addEventListener).mockImplementation((event, listener) => {
  if (event === 'change') appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) } as never;
});

export async function comeToTheFront(): Promise<void> {
  [...appStateListeners].forEach((listener) => listener('active'));
  await drawn();
}
