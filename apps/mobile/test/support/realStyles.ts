// Under Jest, NativeWind registers neither its styles nor its components by itself.
import { Platform } from 'react-native';
import 'react-native-css-interop/dist/runtime/components';
import { warnings } from 'react-native-css-interop/dist/runtime/native/globals';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';

injectData(require(`../../.expo/styles.${Platform.OS}.json`));

// A class that only a browser understands needs the prefix `web:`.
afterEach(() => expect([...warnings.keys()]).toEqual([]));
