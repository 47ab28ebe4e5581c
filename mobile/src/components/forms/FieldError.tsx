import { useContext, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ErrorScrollContext } from './errorScrolling';

function ErrorMessage({ message }: { message: string }) {
  const registerError = useContext(ErrorScrollContext);
  const viewRef = useRef<View>(null);

  useAnnouncement(message);
  useEffect(
    () => (viewRef.current ? registerError?.(viewRef.current) : undefined),
    [registerError],
  );

  return (
    <View ref={viewRef} role="alert" style={styles.error}>
      <Icon isInline name="alert-circle-outline" size={18} color="danger" />
      <AppText variant="secondary" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

export function FieldError({ message }: { message: string | undefined }) {
  return message ? <ErrorMessage message={message} /> : null;
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: 6 },
  message: { flex: 1 },
});
