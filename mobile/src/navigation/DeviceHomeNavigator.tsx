import { hasFeature } from '@alcove/shared/contract/tiers';
import { useRecord, useTier } from '@alcove/shared/react/syncHooks';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { useCloseScreenWhen } from '../hooks/useCloseScreenWhen';
import { colors, sizes, spacing, typography } from '../theme';
import { DEVICE_TABS } from './deviceTabs';
import { openPaywall } from './navigationRef';
import { renderScreenLayout } from './screenLayout';
import { HEADER_OPTIONS } from './screenOptions';
import type { DeviceTabParamList, StackScreenProps } from './types';

const TAB_BAR_HEIGHT = 56;
/** The header leaves space for one button on each side, while Week has two. */
const HEADER_BUTTONS_WIDTH = 2 * sizes.touchTarget;

const Tabs = createBottomTabNavigator<DeviceTabParamList>();

export function DeviceHomeNavigator({ route }: StackScreenProps<'DeviceHome'>) {
  const { t } = useTranslation('devices');
  const { deviceId } = route.params;
  const device = useRecord('device', deviceId);
  const tier = useTier();
  const insets = useSafeAreaInsets();
  const titleWidth = useWindowDimensions().width - 2 * HEADER_BUTTONS_WIDTH;
  useCloseScreenWhen(!device);
  if (!device) return null;

  return (
    <Tabs.Navigator
      backBehavior="none"
      screenLayout={renderScreenLayout}
      screenOptions={{
        ...HEADER_OPTIONS,
        headerTitle: device.name,
        headerTitleContainerStyle: { maxWidth: titleWidth, marginHorizontal: 0 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarInactiveTintColor: colors.secondary,
        tabBarAllowFontScaling: false,
        // The negative margin fits five labels on a 320 pt screen.
        tabBarLabelStyle: {
          ...typography.footnote,
          marginHorizontal: -spacing.xs,
          maxWidth: '120%',
        },
      }}
    >
      {DEVICE_TABS[device.type].map(({ name, icon, component, feature }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          initialParams={{ deviceId }}
          options={{
            title: t(`tabs.${name}`),
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} color={focused ? 'accent' : 'secondary'} />
            ),
          }}
          listeners={({ navigation }) => ({
            tabPress: (event) => {
              if (!feature || hasFeature(tier, feature)) return;
              // The default action runs after this listener, and would close the Paywall.
              event.preventDefault();
              navigation.jumpTo(name, { deviceId });
              openPaywall(feature);
            },
          })}
        />
      ))}
    </Tabs.Navigator>
  );
}
