import { useState } from 'react';
import { Image } from 'react-native';

import type { AuthenticatedImageProps } from '../platform/photos';

/**
 * A loaded image keeps the token of its request, because Android reloads an image whose headers
 * change. A failed image is requested again as soon as a newer token exists.
 */
export function AuthenticatedImage({
  uri,
  accessToken,
  isOffline,
  onError,
  ...imageProps
}: AuthenticatedImageProps) {
  const [request, setRequest] = useState({ uri, accessToken, hasFailed: false });
  const hasNewerToken = accessToken !== request.accessToken;

  if (uri !== request.uri || (request.hasFailed && hasNewerToken)) {
    setRequest({ uri, accessToken, hasFailed: false });
  }

  const handleError = () => {
    setRequest({ ...request, hasFailed: true });
    if (!hasNewerToken) {
      onError?.();
    }
  };

  const headers = request.accessToken
    ? { Authorization: `Bearer ${request.accessToken}` }
    : undefined;

  return (
    <Image
      // iOS compares sources by URI only, so a retry needs a new view.
      key={request.accessToken}
      {...imageProps}
      // Android sends the headers only when `source` is an array.
      source={[{ uri, headers, cache: isOffline ? 'force-cache' : undefined }]}
      accessible={imageProps.accessibilityLabel !== undefined}
      accessibilityRole="image"
      accessibilityIgnoresInvertColors
      onError={handleError}
    />
  );
}
