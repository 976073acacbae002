import {selectAttentionCount} from '@counterfoil/client/features/attention';
import {selectIsOwner} from '@counterfoil/client/features/session';
import {useAppSelector} from '@counterfoil/client/store';
import {radii} from '@counterfoil/client/theme';
import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {getFocusedRouteNameFromRoute} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ComponentType, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon} from '../components';
import {createThemedStyles, getTint, useTheme} from '../context/ThemeContext';
import {screens} from './screens';
import type {TabScreenName} from './useAppNavigation';

const TAB_BAR_HEIGHT = 62;

const TABS = [
  {screen: 'Bill', labelKey: 'tabs.bill', icon: 'receipt'},
  {screen: 'Items', labelKey: 'tabs.items', icon: 'cube'},
  {screen: 'Customers', labelKey: 'tabs.customers', icon: 'people'},
  {screen: 'Reports', labelKey: 'tabs.reports', icon: 'bar-chart'},
  {screen: 'Settings', labelKey: 'tabs.settings', icon: 'settings'},
] as const;

const Tab = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

/** Each tab's stack can show every screen, so that Back always returns to the screen that opened it. */
function TabStack({firstScreen}: {firstScreen: TabScreenName}): ReactElement {
  return (
    <Stack.Navigator
      initialRouteName={firstScreen}
      screenOptions={{headerShown: false}}>
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component as ComponentType}
        />
      ))}
    </Stack.Navigator>
  );
}

export function HomeTabs(): ReactElement {
  const {t} = useTranslation('common');
  const {colors} = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOwner = useAppSelector(selectIsOwner);
  const attentionCount = useAppSelector(selectAttentionCount);

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarActiveTintColor: colors.accentText,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
      }}>
      {TABS.filter(({screen}) => isOwner || screen !== 'Reports').map(
        ({screen, labelKey, icon}) => (
          <Tab.Screen
            key={screen}
            name={`${screen}Tab`}
            options={({route}) => ({
              title: t(labelKey),
              tabBarAccessibilityLabel: t(labelKey),
              tabBarBadge:
                screen === 'Settings' && attentionCount > 0
                  ? attentionCount
                  : undefined,
              tabBarBadgeStyle: {
                end: -10,
                color: colors.background,
                backgroundColor: colors.warningText,
                fontWeight: '800',
              },
              tabBarStyle:
                (getFocusedRouteNameFromRoute(route) ?? screen) === screen
                  ? {height: TAB_BAR_HEIGHT + insets.bottom}
                  : styles.hidden,
              tabBarIcon: ({focused}) => (
                <View style={[styles.pill, focused && styles.activePill]}>
                  <Icon
                    name={focused ? icon : `${icon}-outline`}
                    color={focused ? 'accentText' : 'secondaryText'}
                  />
                </View>
              ),
            })}>
            {() => <TabStack firstScreen={screen} />}
          </Tab.Screen>
        ),
      )}
    </Tab.Navigator>
  );
}

const useStyles = createThemedStyles(colors => ({
  hidden: {display: 'none'},
  // minWidth extends the label into the tab's padding, which Tamil labels need.
  label: {minWidth: 72, marginTop: 4, fontSize: 11, fontWeight: '700'},
  pill: {
    width: 54,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  activePill: {backgroundColor: getTint(colors, 'accent')},
}));
