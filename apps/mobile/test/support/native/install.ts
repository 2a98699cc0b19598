// Puts back the components that Jest's preset replaces, and runs them on React Native's own renderer.
import { uiManager } from './shadowTree';

Object.assign(globalThis, {
  IS_REACT_ACT_ENVIRONMENT: false,
  RN$enableMicrotasksInReact: true,
  nativeFabricUIManager: uiManager,
});

for (const name of [
  'Components/ScrollView/ScrollView',
  'Components/TextInput/TextInput',
  'Components/View/View',
  'Components/View/ViewNativeComponent',
  'Modal/Modal',
  'NativeComponent/NativeComponentRegistry',
  'Text/Text',
])
  jest.dontMock(`react-native/Libraries/${name}`);
jest.dontMock('react-native-safe-area-context');

jest.doMock('react-native/src/private/webapis/dom/nodes/specs/NativeDOM', () => ({
  __esModule: true,
  get default() {
    return require('./screen').nativeDom;
  },
}));
jest.doMock('react-native/Libraries/ReactNative/requireNativeComponent', () => ({
  __esModule: true,
  default: (name) => name,
}));
// A native view that declares no props in JavaScript takes those of a plain view.
jest.doMock('react-native/Libraries/Renderer/shims/ReactNativeViewConfigRegistry', () => {
  const registry = jest.requireActual(
    'react-native/Libraries/Renderer/shims/ReactNativeViewConfigRegistry',
  );
  const declared = new Set<string>();
  return {
    ...registry,
    register: (name, config) => declared.add(name) && registry.register(name, config),
    get: (name) =>
      declared.has(name)
        ? registry.get(name)
        : { ...registry.get('RCTView'), uiViewClassName: name },
  };
});
require('react-native/Libraries/NativeComponent/NativeComponentRegistry').setRuntimeConfigProvider(
  () => ({ native: false, verify: false }),
);

require('./network');
beforeAll(require('./yoga').startYoga);
