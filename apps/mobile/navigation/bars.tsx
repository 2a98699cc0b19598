import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

// A phone keeps the system's header and the navigator's tab bar.

export const drawHeader: NativeStackNavigationOptions['header'] = undefined;

export const drawTabBar: ((props: BottomTabBarProps) => ReactNode) | undefined = undefined;
