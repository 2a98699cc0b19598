import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useLayoutEffect, type ReactNode } from 'react';
import { Box } from '../components/kit';

/** Sets the native header. A change of `right` redraws the navigator. */
export function useHeader(title: string, right?: ReactNode): void {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    const headerRight = () => <Box className="flex-row items-center gap-1 px-1">{right}</Box>;
    const options: NativeStackNavigationOptions = {
      title,
      headerRight: right ? headerRight : undefined,
    };
    navigation.setOptions(options);
  }, [navigation, title, right]);
}
