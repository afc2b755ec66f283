import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Goes back once `shouldClose` is true and this screen is on top, as when its record is deleted. */
export function useCloseScreenWhen(shouldClose: boolean): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (shouldClose && isFocused) navigation.goBack();
  }, [navigation, shouldClose, isFocused]);
}
