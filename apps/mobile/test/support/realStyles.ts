// Under Jest, NativeWind registers neither its styles nor its components by itself.
import { Platform } from 'react-native';
import 'react-native-css-interop/dist/runtime/components';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';

injectData(require(`../../.expo/styles.${Platform.OS}.json`));
