import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '../components/Icon';
import { NewPasswordPrompt } from '../components/signIn/NewPasswordPrompt';
import { usePalette } from '../contexts/ColorSchemeProvider';
import { accountTabs } from './accountScreens';
import { MainTabs } from './navigators';
import { prepareTabs } from './prepareScreens';
import type { MainTabParamList } from './routes';
import { summaryTabs } from './summaryScreens';

const TAB_BAR_HEIGHT = 56;

const TAB_ICONS: Record<keyof MainTabParamList, { selected: IconName; unselected: IconName }> = {
  Library: { selected: 'view-grid', unselected: 'view-grid-outline' },
  Sessions: { selected: 'chart-box', unselected: 'chart-box-outline' },
  Leads: { selected: 'account-multiple', unselected: 'account-multiple-outline' },
  Settings: { selected: 'cog', unselected: 'cog-outline' },
};

export function MainTabNavigator() {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();

  return (
    <>
      <MainTabs.Navigator
        screenOptions={({ route }) => ({
          headerShown: false,
          title: t(`tabs.${route.name}`),
          tabBarAccessibilityLabel: t(`tabs.${route.name}`),
          tabBarInactiveTintColor: palette.mutedText,
          tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
          tabBarLabelStyle: styles.label,
          tabBarIcon: ({ focused }) => (
            <Icon
              name={TAB_ICONS[route.name][focused ? 'selected' : 'unselected']}
              color={focused ? 'accent' : 'mutedText'}
            />
          ),
        })}
      >
        {prepareTabs}
        {summaryTabs}
        {accountTabs}
      </MainTabs.Navigator>
      <NewPasswordPrompt />
    </>
  );
}

const styles = StyleSheet.create({
  label: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
});
