import type { User } from '@alcove/shared/contract/auth';
import { NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { ApiProvider } from '../api/ApiProvider';
import { SyncProvider } from '../api/SyncProvider';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { useSessionStore } from '../store/sessionStore';
import { UploadProvider } from '../uploads/UploadProvider';
import { HouseholdNavigator } from './HouseholdNavigator';
import { navigationRef } from './navigationRef';
import { OnboardingNavigator } from './OnboardingNavigator';
import { NAVIGATION_THEME } from './screenOptions';

function SignedInNavigator({ user }: { user: User }) {
  return (
    <NavigationContainer ref={navigationRef} theme={NAVIGATION_THEME}>
      {user.householdId ? (
        <SyncProvider householdId={user.householdId} userId={user.id}>
          <UploadProvider>
            <HouseholdNavigator />
          </UploadProvider>
        </SyncProvider>
      ) : (
        <OnboardingNavigator />
      )}
    </NavigationContainer>
  );
}

export function RootNavigator() {
  const session = useSessionStore((state) => state.session);
  return (
    <ApiProvider key={`${session?.token}/${session?.user.householdId}`} token={session?.token}>
      <StatusBar style={session ? 'light' : 'dark'} />
      {session ? <SignedInNavigator user={session.user} /> : <SignInScreen />}
    </ApiProvider>
  );
}
