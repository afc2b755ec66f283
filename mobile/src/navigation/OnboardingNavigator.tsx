import { useTranslation } from 'react-i18next';
import { useSessionUserRefresh } from '../hooks/useSessionUserRefresh';
import { CreateHouseholdScreen } from '../screens/household/CreateHouseholdScreen';
import { JoinHouseholdScreen } from '../screens/household/JoinHouseholdScreen';
import { WelcomeScreen } from '../screens/household/WelcomeScreen';
import { Stack, STACK_OPTIONS } from './screenOptions';

export function OnboardingNavigator() {
  const { t } = useTranslation('household');
  useSessionUserRefresh();
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen
        name="Welcome"
        component={WelcomeScreen}
        options={{ title: t('welcome.title'), headerShown: false }}
      />
      <Stack.Screen
        name="CreateHousehold"
        component={CreateHouseholdScreen}
        options={{ title: t('create.title') }}
      />
      <Stack.Screen
        name="JoinHousehold"
        component={JoinHouseholdScreen}
        options={{ title: t('join.title') }}
      />
    </Stack.Navigator>
  );
}
