import type { PhotoSize } from '@nabura/domain/media';
import { useState, useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';

import { useAccount } from '../../context/AccountContext';
import { usePlatform } from '../../context/PlatformContext';
import { useIsOnline } from '../../hooks/useIsOnline';

interface MediaImageProps {
  /** Relative to the API's address. */
  mediaUrl: string;
  size: PhotoSize;
  resizeMode?: 'cover' | 'contain';
}

/** An image from the server that fills its parent. It is transparent until it has loaded. */
export function MediaImage({ mediaUrl, size, resizeMode = 'cover' }: MediaImageProps) {
  const { AuthenticatedImage, config } = usePlatform();
  const { tokens } = useAccount();
  const accessToken = useSyncExternalStore(tokens.subscribeToAccessToken, tokens.getAccessToken);
  const isOnline = useIsOnline();
  const [hasFailed, setHasFailed] = useState(false);
  const query = size === 'thumbnail' ? '?size=thumbnail' : '';

  function handleError() {
    setHasFailed(true);
    // An image request bypasses the API client, so an expired token is replaced here. If that
    // fails, the placeholder stays until the next request refreshes the token.
    tokens.getFreshAccessToken().catch(() => undefined);
  }

  return (
    <AuthenticatedImage
      // A failed image loads again when the network returns, and by itself with a new token.
      key={hasFailed && !isOnline ? 'offline' : 'online'}
      uri={config.apiUrl + mediaUrl + query}
      accessToken={accessToken}
      isOffline={!isOnline}
      resizeMode={resizeMode}
      onError={handleError}
      style={StyleSheet.absoluteFill}
    />
  );
}
