// In a browser the library's views only imitate a phone's, and each navigation redraws them all.
// These keep its routers, and draw bare elements.
import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import {
  createNavigatorFactory,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { createContext, use, useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box, IconButton, Text, Touchable } from '../components/kit';

const HEADER_HEIGHT = 64;
const TAB_BAR_HEIGHT = 56;

type Props = Parameters<typeof useNavigationBuilder>[1];

const Scene = ({ isShown, children }: { isShown: boolean; children: ReactNode }) => (
  <Box className={isShown ? 'absolute inset-0' : 'hidden'}>{children}</Box>
);

interface HeaderProps extends Pick<NativeStackNavigationOptions, 'headerRight'> {
  title: string;
  onBack?: () => void;
}

function Header({ title, headerRight, onBack }: HeaderProps) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <Box
      className="flex-row items-center gap-1 border-b border-raised bg-card"
      style={{
        height: top + HEADER_HEIGHT,
        paddingTop: top,
        paddingLeft: left + (onBack ? 4 : 16),
        paddingRight: right,
      }}
    >
      {onBack && <IconButton icon="arrow-back" label="Back" onPress={onBack} />}
      <Text variant="heading" role="heading" numberOfLines={1} className="flex-1">
        {title}
      </Text>
      {headerRight?.({ canGoBack: !!onBack })}
    </Box>
  );
}

const HasHeader = createContext(false);

function StackNavigator(props: Props) {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, props);
  return render(
    <Box className="relative flex-1">
      {state.routes.map(({ key, name }, index) => {
        const screen = descriptors[key];
        const {
          headerShown = true,
          title = name,
          headerRight,
        } = screen?.options as NativeStackNavigationOptions;
        return (
          <Scene key={key} isShown={index === state.index}>
            {headerShown && (
              <Header
                title={title}
                headerRight={headerRight}
                onBack={index > 0 ? screen?.navigation.goBack : undefined}
              />
            )}
            <HasHeader value={headerShown}>{screen?.render()}</HasHeader>
          </Scene>
        );
      })}
    </Box>,
  );
}

export const createNativeStackNavigator = createNavigatorFactory(StackNavigator);

export function useHeaderHeight(): number {
  const { top } = useSafeAreaInsets();
  return use(HasHeader) ? top + HEADER_HEIGHT : 0;
}

export const BottomTabBarHeightContext = createContext<number | undefined>(undefined);

function TabNavigator(props: Props) {
  const { state, descriptors, navigation, render } = useNavigationBuilder(TabRouter, props);
  const { bottom, left, right } = useSafeAreaInsets();
  const shownKey = state.routes[state.index]?.key;
  const [openedKeys, setOpenedKeys] = useState([shownKey]);
  if (!openedKeys.includes(shownKey)) setOpenedKeys([...openedKeys, shownKey]);
  return render(
    <>
      <BottomTabBarHeightContext value={TAB_BAR_HEIGHT + bottom}>
        <Box className="relative flex-1">
          {state.routes.map(
            ({ key }) =>
              openedKeys.includes(key) && (
                <Scene key={key} isShown={key === shownKey}>
                  {descriptors[key]?.render()}
                </Scene>
              ),
          )}
        </Box>
      </BottomTabBarHeightContext>
      <Box
        role="tablist"
        className="still flex-row border-t border-raised bg-card"
        style={{ paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
      >
        {state.routes.map(({ key, name }) => {
          const focused = key === shownKey;
          const { tabBarIcon } = descriptors[key]?.options as BottomTabNavigationOptions;
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={focused}
              onPress={() => navigation.navigate(name)}
              className="h-14 flex-1 items-center justify-center gap-0.5"
            >
              {tabBarIcon?.({ focused, color: '', size: 0 })}
              <Text
                variant="plain"
                tone={focused ? 'teal' : 'muted'}
                className="text-12 font-semibold"
              >
                {name}
              </Text>
            </Touchable>
          );
        })}
      </Box>
    </>,
  );
}

export const createBottomTabNavigator = createNavigatorFactory(TabNavigator);
