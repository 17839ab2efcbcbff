import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/common/Icon';
import { colors, fonts, spacing, TAB_BAR_HEIGHT } from '../constants/theme';
import { useCurrentRole } from '../hooks/account/session';
import { AccountStack } from './stacks/AccountStack';
import { AppointmentsStack } from './stacks/AppointmentsStack';
import { DoctorsStack } from './stacks/DoctorsStack';
import { HealthStack } from './stacks/HealthStack';
import type { TabParams } from './types';

const Tab = createBottomTabNavigator<TabParams>();

function createTabOptions(
  title: string,
  icon: 'search' | 'heart' | 'calendar-clear' | 'person',
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) =>
      focused ? (
        <Icon name={icon} size={24} color="link" />
      ) : (
        <Icon name={`${icon}-outline`} size={24} />
      ),
  };
}

export function HomeTabs() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isDoctor = useCurrentRole() === 'doctor';

  return (
    <Tab.Navigator
      initialRouteName={isDoctor ? 'AppointmentsTab' : 'DoctorsTab'}
      backBehavior="initialRoute"
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: spacing.xs },
      }}
    >
      <Tab.Screen
        name="DoctorsTab"
        component={DoctorsStack}
        options={createTabOptions(t('common.tabs.doctors'), 'search')}
      />
      <Tab.Screen
        name="HealthTab"
        component={HealthStack}
        options={createTabOptions(t('common.tabs.health'), 'heart')}
      />
      <Tab.Screen
        name="AppointmentsTab"
        component={AppointmentsStack}
        options={createTabOptions(t('common.tabs.appointments'), 'calendar-clear')}
      />
      <Tab.Screen
        name="AccountTab"
        component={AccountStack}
        options={createTabOptions(t('common.tabs.account'), 'person')}
      />
    </Tab.Navigator>
  );
}
