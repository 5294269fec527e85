import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { AppStackParamList, MainTabParamList } from './routes';

export const AppStack = createNativeStackNavigator<AppStackParamList>();
export const MainTabs = createBottomTabNavigator<MainTabParamList>();
