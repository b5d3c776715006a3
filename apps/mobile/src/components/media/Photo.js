import { Image } from 'expo-image';

import { resolveApiUrl } from '../../api/client';

/** `url` is a signed media URL or a local file's URI. Without `label` the image is decorative. */
export function Photo({ url, label = '', ...props }) {
  const uri = url.startsWith('/') ? resolveApiUrl(url) : url;
  return <Image source={{ uri }} accessible={label !== ''} accessibilityLabel={label} {...props} />;
}
