export { BottomTabBarHeightContext, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
export { useHeaderHeight } from '@react-navigation/elements';
export { createNativeStackNavigator } from '@react-navigation/native-stack';
