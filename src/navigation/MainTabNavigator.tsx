import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { NewPasswordPrompt } from '../components/signIn/NewPasswordPrompt';
import { space } from '../styles/designTokens';
import { accountTabs } from './accountScreens';
import { MainTabs } from './navigators';
import { prepareTabs } from './prepareScreens';
import type { MainTabParamList } from './routes';
import { summaryTabs } from './summaryScreens';

const TAB_BAR_HEIGHT = 56;
const MAX_LABEL_FONT_SCALE = 1.2;

const TAB_ICONS: Record<keyof MainTabParamList, { selected: IconName; unselected: IconName }> = {
  Library: { selected: 'view-grid', unselected: 'view-grid-outline' },
  Sessions: { selected: 'chart-box', unselected: 'chart-box-outline' },
  Leads: { selected: 'account-multiple', unselected: 'account-multiple-outline' },
  Settings: { selected: 'cog', unselected: 'cog-outline' },
};

function TabLabel({ text, isSelected }: { text: string; isSelected: boolean }) {
  return (
    <View style={styles.label}>
      <AppText
        variant="label"
        color={isSelected ? 'accent' : 'mutedText'}
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {text}
      </AppText>
    </View>
  );
}

export function MainTabNavigator() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <>
      <MainTabs.Navigator
        screenOptions={({ route }) => ({
          headerShown: false,
          title: t(`tabs.${route.name}`),
          tabBarAccessibilityLabel: t(`tabs.${route.name}`),
          tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
          tabBarLabelPosition: 'below-icon',
          tabBarLabel: ({ focused, children }) => <TabLabel text={children} isSelected={focused} />,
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
  // Extends into the tab's padding, which the longest German label needs at a width of 320.
  label: { alignSelf: 'stretch', marginHorizontal: -space.xs },
});
