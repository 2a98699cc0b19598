// Launches the whole app on the stand-in phone, and uses it as a coach does.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';
import ReactFabric from 'react-native/Libraries/Renderer/shims/ReactFabric';
import type { SampleTeam } from '../../../../api/src/demo/sampleTeam';
import { App } from '../../../App';
import { tokenVault } from '../../../platform/tokenVault';
import { DEVICES } from './device';
import { tapAt } from './fingers';
import { network, setSignal } from './network';
import { middleOf, scrollIntoView, shownViews } from './screen';
import { askServer } from './server';
import { emit, isTextInput, reactProps, rootView, textOf, type NativeView } from './shadowTree';
import { changeDevice, drawn } from './system';

type Name = string | RegExp;

const PATIENCE_MS = 20_000;

configureReanimatedLogger({ level: ReanimatedLogLevel.error });
afterEach(quit);

/** A new copy of the demo's team on the real server, and a phone that holds nothing. */
export async function newTeamAndPhone(): Promise<SampleTeam & { url: string }> {
  const sample = await askServer('seed');
  network.serverUrl = sample.url;
  setSignal(true);
  await Promise.all([AsyncStorage.clear(), tokenVault.clear(), changeDevice(DEVICES[0]!)]);
  return sample;
}

export function launch() {
  ReactFabric.render(<App />, rootView().tag, null, true);
  return drawn();
}

export function quit() {
  ReactFabric.stopSurface(rootView().tag);
  return drawn();
}

export async function signIn({ email, password }) {
  await type('Email', email);
  await type('Password', password);
  await tap('Sign in');
}

/** Signs the coach of a new sample team in, and opens one of the team's tabs. */
export async function openSampleTeam(tab: string) {
  const sample = await newTeamAndPhone();
  await launch();
  await signIn(sample.coach);
  await tap(/^Wolves U14/);
  await tap(tab);
  return sample;
}

const matches = (text: string, name: Name) =>
  typeof name === 'string' ? text === name : name.test(text);

export const isControl = (view: NativeView) =>
  isTextInput(view) || (!!reactProps(view).onClick && view.props.accessible && !isHidden(view));
const isHidden = (view: NativeView) =>
  reactProps(view).importantForAccessibility === 'no-hide-descendants';
const isEnabled = ({ props }: NativeView) => !props.accessibilityState?.disabled;
export const labelOf = (view: NativeView): string => view.props.accessibilityLabel ?? textOf(view);

export const shownTexts = () =>
  shownViews()
    .filter(({ name }) => name === 'RCTText')
    .map(textOf);
export const shownControls = (name: Name = /(?:)/) =>
  shownViews().filter((view) => isControl(view) && matches(labelOf(view), name));

/** Looks until `check` stops throwing. */
export async function eventually<Found>(check: () => Found | Promise<Found>): Promise<Found> {
  for (const started = process.uptime(); ; await new Promise((done) => setTimeout(done, 20))) {
    try {
      return await check();
    } catch (error) {
      if ((process.uptime() - started) * 1000 > PATIENCE_MS) throw error;
    }
  }
}

const waitFor = (wanted: Name, isIt: (view: NativeView) => boolean) =>
  eventually(() => {
    const view = shownViews().find(isIt);
    if (view) return view;
    const controls = shownControls().map(labelOf).join(' | ');
    throw new Error(`No ${wanted}.\nControls: ${controls}\nTexts: ${shownTexts().join(' | ')}`);
  });

export const control = (name: Name) =>
  waitFor(name, (view) => isControl(view) && isEnabled(view) && matches(labelOf(view), name));
export const text = (name: Name) =>
  waitFor(name, (view) => view.name === 'RCTText' && matches(textOf(view), name));
export const withTestId = (id: string) => waitFor(id, ({ props }) => props.testID === id);

/** Where to put a finger, once a control has been scrolled into view. */
export async function pointOn(target: Name | NativeView) {
  const view = typeof target === 'object' && 'tag' in target ? target : await control(target);
  scrollIntoView(view);
  return middleOf(view);
}

/** Touches the middle of a control, and so whatever lies over it. */
export const tap = async (target: Name | NativeView) => tapAt(await pointOn(target));

export async function type(label: Name, typed: string) {
  const input = await waitFor(label, (view) => isTextInput(view) && matches(labelOf(view), label));
  emit(input, 'topChange', {
    text: typed,
    eventCount: (input.props.mostRecentEventCount ?? 0) + 1,
  });
  await drawn();
}

/** The header's own back button. */
export async function goBack() {
  const screen = shownViews().find(({ name }) => name === 'RNSScreen')!;
  reactProps(screen).onDismissed({ nativeEvent: { dismissCount: 1 } });
  await drawn();
}
