import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

import type { FileSharer } from '../types';

const TIMEOUT_MS = 120_000;

export const fileSharer: FileSharer = {
  async downloadAndShare({ url, headers, fileName, mimeType }) {
    // The file stays in the cache: on Android the receiving app reads it after
    // Share.open resolves.
    const path = `${BlobUtil.fs.dirs.CacheDir}/${toSafeFileName(fileName)}`;
    const response = await BlobUtil.config({ path, timeout: TIMEOUT_MS })
      .fetch('GET', url, headers)
      .catch(() => null);
    if (!response) {
      return { status: 'unreachable' };
    }

    const httpStatus = response.info().status;
    if (httpStatus !== 200) {
      const responseBody = await BlobUtil.fs.readFile(path, 'utf8');
      return { status: 'refused', httpStatus, responseBody };
    }

    const { success } = await Share.open({
      url: `file://${path}`,
      type: mimeType,
      failOnCancel: false,
    });
    return { status: success ? 'shared' : 'cancelled' };
  },
};

/** Replaces the characters that have a meaning in a path or a file URL. */
function toSafeFileName(fileName: string): string {
  return fileName.replace(/[\s/\\:*?"<>|#%]+/g, '-');
}
