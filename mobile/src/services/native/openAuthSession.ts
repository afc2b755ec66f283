import { OAUTH_RETURN_URL } from '@alcove/shared/contract/calendarConnections';
import { openAuthSessionAsync } from 'expo-web-browser';

export async function openAuthSession(url: string): Promise<string | undefined> {
  const result = await openAuthSessionAsync(url, OAUTH_RETURN_URL);
  return result.type === 'success' ? result.url : undefined;
}
