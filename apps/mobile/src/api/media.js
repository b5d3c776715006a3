/** @import { Schemas } from './queries' */
import { createResponseError, getAuthorizationHeaders, resolveApiUrl } from './client';
import { AppError } from '../lib/errors';

const MEGABYTE = 1024 * 1024;
const SLIP_LIMIT = { maxBytes: 5 * MEGABYTE, code: 'slip_too_large' };
const FILE_LIMIT = { maxBytes: 20 * MEGABYTE, code: 'file_too_large' };

/**
 * @param files The `files` adapter.
 * @param {{ file: import('../lib/filePickers').LocalFile, purpose: 'photo' | 'slip' | 'chat', onProgress: (fraction: number) => void }} upload
 * @returns {Promise<Schemas['FileRead']>}
 */
export async function uploadMedia(files, { file, purpose, onProgress }) {
  const { maxBytes, code } = purpose === 'slip' ? SLIP_LIMIT : FILE_LIMIT;
  const sizeError = new AppError({ code, message: `file.size must be at most ${maxBytes}` });
  if (file.size > maxBytes) {
    throw sizeError;
  }

  const url = resolveApiUrl(`/media?purpose=${purpose}`);
  const { status, body } = await files
    .uploadFile({ url, headers: getAuthorizationHeaders(), file, onProgress })
    .catch((error) => {
      throw new AppError({ code: 'network_unavailable', message: error.message });
    });

  if (status === 201) {
    return JSON.parse(body);
  }
  // A proxy may have answered a 413 or a 5xx, and then the body is not JSON.
  throw status === 413
    ? sizeError
    : createResponseError(status, status < 500 ? JSON.parse(body) : null);
}
