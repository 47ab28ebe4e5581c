import { parseLinkTarget } from '@nabura/domain/projectLinks';
import type { LinkTarget } from '@nabura/domain/projectLinks';
import { useRef, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePlatform } from '../../context/PlatformContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStyleHook } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { MediaModal } from '../photos/MediaModal';

const FRAME_SIZE = 240;

interface ScannerModalProps {
  /** Called once, for the first code that is an invite or a project link. */
  onLinkScanned: (target: LinkTarget) => void;
  onUnavailable: () => void;
  onClose: () => void;
}

export function ScannerModal({ onLinkScanned, onUnavailable, onClose }: ScannerModalProps) {
  const { t } = useTranslation('invites');
  const styles = useStyles();
  const { camera, lifecycle } = usePlatform();
  const isInForeground = useSyncExternalStore(lifecycle.subscribe, lifecycle.isInForeground);
  const [hasSeenOtherCode, setHasSeenOtherCode] = useState(false);
  const hasReportedLink = useRef(false);

  const instruction = t(hasSeenOtherCode ? 'scanner.otherCode' : 'scanner.instruction');
  useAnnouncement(instruction);

  function handleCodeScanned(text: string) {
    const target = parseLinkTarget(text);
    if (!target) {
      setHasSeenOtherCode(true);
    } else if (!hasReportedLink.current) {
      hasReportedLink.current = true;
      onLinkScanned(target);
    }
  }

  return (
    <MediaModal title={t('entry.scan')} onClose={onClose}>
      <camera.CodeScannerView
        isActive={isInForeground}
        onCodeScanned={handleCodeScanned}
        onUnavailable={onUnavailable}
      />
      <View style={StyleSheet.absoluteFill}>
        <View style={styles.scrim} />
        <View style={styles.frameRow}>
          <View style={styles.scrim} />
          <View style={styles.frame} />
          <View style={styles.scrim} />
        </View>
        <View style={styles.scrim}>
          <AppText variant="bodyStrong" color="onMedia" align="center" style={styles.instruction}>
            {instruction}
          </AppText>
        </View>
      </View>
    </MediaModal>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.mediaScrim },
  frameRow: { flexDirection: 'row', zIndex: 1 },
  // The border overlaps the scrim, so that it covers the square corners of the opening.
  frame: {
    zIndex: 1,
    width: FRAME_SIZE,
    height: FRAME_SIZE,
    margin: -spacing.xs,
    borderRadius: radii.input,
    borderWidth: spacing.xs,
    borderColor: colors.primary,
  },
  instruction: { margin: spacing.xl },
}));
