import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { shareLink } from '../src/services/native/shareLink';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const LINK = 'https://example.com/join/token';

afterEach(() => jest.restoreAllMocks());

test('iOS shares a link through expo-sharing', async () => {
  await shareLink(LINK);
  expect(shareAsync).toHaveBeenCalledWith(LINK);
});

test('Android shares a link as text', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const share = jest.spyOn(Share, 'share').mockImplementation();
  await shareLink(LINK);
  expect(share).toHaveBeenCalledWith({ message: LINK });
});
