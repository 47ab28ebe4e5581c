import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AuthenticatedImageProps } from '../../../mobile/src/platform/photos';
import { downloadBlob } from './network';
import { readStoredPhoto, STORED_PHOTO_URI_PREFIX } from './photos';

/** Like the phone's image cache, this keeps loaded images available offline. */
const objectUrlByUri = new Map<string, string>();

async function loadObjectUrl(uri: string, accessToken?: string): Promise<string> {
  const cachedUrl = objectUrlByUri.get(uri);
  if (cachedUrl) {
    return cachedUrl;
  }

  const blob = uri.startsWith(STORED_PHOTO_URI_PREFIX)
    ? await readStoredPhoto(uri)
    : await downloadBlob(uri, accessToken);
  const objectUrl = URL.createObjectURL(blob);
  objectUrlByUri.set(uri, objectUrl);
  return objectUrl;
}

export function AuthenticatedImage(props: AuthenticatedImageProps) {
  const { uri, accessToken, resizeMode, style, accessibilityLabel = '' } = props;
  const [objectUrl, setObjectUrl] = useState(objectUrlByUri.get(uri));
  const reportError = useEffectEvent(() => props.onError?.());

  useEffect(() => {
    let isCurrent = true;
    setObjectUrl(objectUrlByUri.get(uri));
    loadObjectUrl(uri, accessToken).then(
      loadedUrl => isCurrent && setObjectUrl(loadedUrl),
      () => isCurrent && reportError(),
    );
    return () => {
      isCurrent = false;
    };
  }, [uri, accessToken]);

  return (
    <View style={[styles.container, style]}>
      {objectUrl && (
        <img
          className={`fill ${resizeMode}`}
          src={objectUrl}
          alt={accessibilityLabel}
          draggable={false}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
});
