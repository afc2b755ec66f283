import { shareAsync } from 'expo-sharing';
import { shareLink } from '../src/services/native/shareLink';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('a link is shared through expo-sharing', async () => {
  await shareLink('https://example.com/join/token');
  expect(shareAsync).toHaveBeenCalledWith('https://example.com/join/token');
});
