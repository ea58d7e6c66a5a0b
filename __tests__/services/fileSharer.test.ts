import Share from 'react-native-share';

import { fileSharer } from '../../src/services/native/fileSharer';

const mockFetch = jest.fn();

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-blob-util', () => ({
  config: () => ({ fetch: mockFetch }),
  fs: {
    dirs: { CacheDir: '/cache' },
    readFile: async () => '{"code":"not_found"}',
  },
}));

const DOWNLOAD = {
  url: 'https://airnook.test/devices/1/export',
  headers: { Authorization: 'Bearer token-1' },
  fileName: 'Bedroom.csv',
  mimeType: 'text/csv',
};

function respondWithStatus(status: number) {
  mockFetch.mockResolvedValue({ info: () => ({ status }) });
}

beforeEach(() => {
  jest.clearAllMocks();
  respondWithStatus(200);
  jest.mocked(Share.open).mockResolvedValue({ success: true, message: '' });
});

test('sends the headers with the request', async () => {
  await fileSharer.downloadAndShare(DOWNLOAD);

  expect(mockFetch).toHaveBeenCalledWith('GET', DOWNLOAD.url, DOWNLOAD.headers);
});

test.each([
  ['Bedroom.csv', 'file:///cache/Bedroom.csv'],
  ['Hall/stairs #2 100%.csv', 'file:///cache/Hall-stairs-2-100-.csv'],
])('shares %s as %s', async (fileName, expectedUrl) => {
  await fileSharer.downloadAndShare({ ...DOWNLOAD, fileName });

  expect(jest.mocked(Share.open).mock.calls[0][0].url).toBe(expectedUrl);
});

test('a dismissed share sheet gives cancelled', async () => {
  jest.mocked(Share.open).mockResolvedValue({ success: false, message: '' });

  const result = await fileSharer.downloadAndShare(DOWNLOAD);

  expect(result).toEqual({ status: 'cancelled' });
});

test('an error status gives refused with the response body', async () => {
  respondWithStatus(404);

  expect(await fileSharer.downloadAndShare(DOWNLOAD)).toEqual({
    status: 'refused',
    httpStatus: 404,
    responseBody: '{"code":"not_found"}',
  });
});

test('a network failure gives unreachable', async () => {
  mockFetch.mockRejectedValue(new Error('Connection refused'));

  const result = await fileSharer.downloadAndShare(DOWNLOAD);

  expect(result).toEqual({ status: 'unreachable' });
});
