import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { createElement, useLayoutEffect, type ReactNode } from 'react';
import { View } from 'react-native';

/** Sets the native header. Give `right` a stable element, since a change redraws the navigator. */
export function useHeader(title: string, right?: ReactNode): void {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    const headerRight = () => createElement(View, { style: RIGHT }, right);
    const options: NativeStackNavigationOptions = {
      title,
      headerRight: right ? headerRight : undefined,
    };
    navigation.setOptions(options);
  }, [navigation, title, right]);
}

const RIGHT = { flexDirection: 'row', alignItems: 'center', gap: 4, paddingHorizontal: 4 } as const;
