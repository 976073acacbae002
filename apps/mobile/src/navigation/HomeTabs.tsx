import {selectAttentionCount} from '@counterfoil/client/features/attention';
import {selectIsOwner} from '@counterfoil/client/features/session';
import {useAppSelector} from '@counterfoil/client/store';
import {radii} from '@counterfoil/client/theme';
import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {getFocusedRouteNameFromRoute} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {memo, type ComponentType, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon} from '../components';
import {createThemedStyles, getTint, useTheme} from '../context/ThemeContext';
import {screens} from './screens';
import {ScreenStoreProvider} from './ScreenStoreProvider';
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
      screenOptions={{headerShown: false}}
      screenLayout={({navigation, children}) => (
        <ScreenStoreProvider navigation={navigation}>
          {children}
        </ScreenStoreProvider>
      )}>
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

/** The tab bar shows only on the first screen of each tab. */
function isTabBarHidden({state}: BottomTabBarProps): boolean {
  const route = state.routes[state.index];
  const screen = route && getFocusedRouteNameFromRoute(route);
  return screen !== undefined && `${screen}Tab` !== route?.name;
}

/** It is not rendered again while it is hidden, which would delay every screen that opens. */
const TabBar = memo(BottomTabBar, (_previousProps, props) =>
  isTabBarHidden(props),
);

export function HomeTabs(): ReactElement {
  const {t} = useTranslation('common');
  const {colors} = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOwner = useAppSelector(selectIsOwner);
  const attentionCount = useAppSelector(selectAttentionCount);

  return (
    <Tab.Navigator
      tabBar={props => (
        <View style={isTabBarHidden(props) && styles.hidden}>
          <TabBar {...props} />
        </View>
      )}
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarActiveTintColor: colors.accentText,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: {height: TAB_BAR_HEIGHT + insets.bottom},
      }}>
      {TABS.filter(({screen}) => isOwner || screen !== 'Reports').map(
        ({screen, labelKey, icon}) => (
          <Tab.Screen
            key={screen}
            name={`${screen}Tab`}
            options={{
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
              tabBarIcon: ({focused}) => (
                <View style={[styles.pill, focused && styles.activePill]}>
                  <Icon
                    name={focused ? icon : `${icon}-outline`}
                    color={focused ? 'accentText' : 'secondaryText'}
                  />
                </View>
              ),
            }}>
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
