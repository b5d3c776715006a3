const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** What a preview shows for a message that has no text. */
export const describeAttachment = ({ isImage }) => (isImage ? 'ส่งรูปภาพ' : 'ส่งไฟล์');

/** "240 KB" or "1.5 MB" */
export function formatFileSize(byteCount) {
  return byteCount < MEGABYTE
    ? `${Math.ceil(byteCount / KILOBYTE)} KB`
    : `${Math.ceil((byteCount * 10) / MEGABYTE) / 10} MB`;
}
