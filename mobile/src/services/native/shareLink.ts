import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

export async function shareLink(url: string): Promise<void> {
  // On Android, expo-sharing accepts only file URLs.
  if (Platform.OS === 'android') await Share.share({ message: url });
  else await shareAsync(url);
}
