import { Share } from 'react-native';
import { shareLink } from '../src/services/native/shareLink';

test('a link is shared as text', async () => {
  const share = jest.spyOn(Share, 'share').mockImplementation();
  await shareLink('https://example.com/join/token');
  expect(share).toHaveBeenCalledWith({ message: 'https://example.com/join/token' });
});
