import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useInviteStore } from '../store/inviteStore';

/** Shows an opened invite link. Call it from a navigator's first screen, which stays mounted. */
export function useOpenPendingInvite(): void {
  const navigation = useNavigation();
  const token = useInviteStore((state) => state.token);
  useEffect(() => {
    if (!token) return;
    useInviteStore.setState({ token: null });
    navigation.navigate('JoinHousehold', { token });
  }, [navigation, token]);
}
