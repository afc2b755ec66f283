import { useTranslation } from 'react-i18next';
import { CreateHouseholdScreen } from '../screens/household/CreateHouseholdScreen';
import { Stack, STACK_OPTIONS } from './screenOptions';

export function OnboardingNavigator() {
  const { t } = useTranslation('household');
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen
        name="CreateHousehold"
        component={CreateHouseholdScreen}
        options={{ title: t('create') }}
      />
    </Stack.Navigator>
  );
}
