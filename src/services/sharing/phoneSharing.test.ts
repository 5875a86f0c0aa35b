import { NativeModules, Platform } from 'react-native';

const shareSheet = { getConstants: () => ({}), isBase64File: async () => false, open: jest.fn() };
NativeModules.RNShare = shareSheet;

const { phoneSharing } = jest.requireActual('./phoneSharing');

const LINK = 'https://farline.example/r/0123456789abcdefghijkl';

test('offers the message and the link', async () => {
  shareSheet.open.mockResolvedValue({ success: true });

  await phoneSharing.shareLink('Join my call', LINK);

  const link = Platform.select({ android: { url: LINK }, ios: { urls: [LINK] } });
  expect(shareSheet.open.mock.lastCall).toMatchObject([{ message: 'Join my call', ...link }]);
});

test('closing the sheet is not an error', async () => {
  shareSheet.open.mockResolvedValue({ success: false });

  await expect(phoneSharing.shareLink('Join my call', LINK)).resolves.toBeUndefined();
});
