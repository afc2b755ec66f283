import type { Feature } from '@alcove/shared/contract/tiers';
import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootStackParamList } from './types';

export const navigationRef = createNavigationContainerRef<RootStackParamList>();

export function openPaywall(feature?: Feature): void {
  if (navigationRef.isReady()) navigationRef.navigate('Paywall', { feature });
}
