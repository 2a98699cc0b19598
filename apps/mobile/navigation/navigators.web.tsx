// In a browser the navigator's own bars are slow to mount, and each navigation redraws them.
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { NativeStackHeaderProps } from '@react-navigation/native-stack';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { enableScreens } from 'react-native-screens';
import { Box, IconButton, Text, Touchable } from '../components/kit';

// Without this, the tabs that are out of view are still drawn, and still take the keyboard's focus.
enableScreens();

/** With its border it is the 64 px that the navigator assumes, so no screen is drawn twice. */
function Header({ back, options, route, navigation }: NativeStackHeaderProps) {
  const { top, left, right } = useSafeAreaInsets();
  const { headerTitle, headerRight } = options;
  const title = options.title ?? route.name;
  return (
    <Box
      className="border-b border-raised bg-card"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <Box className={`h-[63px] flex-row items-center gap-1 ${back ? 'pl-1' : 'pl-4'}`}>
        {back && <IconButton icon="arrow-back" label="Back" onPress={navigation.goBack} />}
        <Box className="flex-1">
          {typeof headerTitle === 'function' ? (
            headerTitle({ children: title })
          ) : (
            <Text variant="heading" role="heading" numberOfLines={1}>
              {title}
            </Text>
          )}
        </Box>
        {headerRight?.({ canGoBack: !!back })}
      </Box>
    </Box>
  );
}

export const drawHeader = (props: NativeStackHeaderProps) => <Header {...props} />;

export const drawTabBar = ({ state, descriptors, navigation, insets }: BottomTabBarProps) => (
  <Box
    role="tablist"
    className="still flex-row border-t border-raised bg-card"
    style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
  >
    {state.routes.map(({ key, name }, index) => {
      const focused = index === state.index;
      return (
        <Touchable
          key={key}
          role="tab"
          aria-selected={focused}
          onPress={() => navigation.navigate(name)}
          className="h-14 flex-1 items-center justify-center gap-0.5"
        >
          {descriptors[key]?.options.tabBarIcon?.({ focused, color: '', size: 0 })}
          <Text variant="plain" tone={focused ? 'teal' : 'muted'} className="text-12 font-semibold">
            {name}
          </Text>
        </Touchable>
      );
    })}
  </Box>
);
