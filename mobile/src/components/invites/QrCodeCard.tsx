import type { Project } from '@nabura/domain/projects';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { createStyleHook, useTheme } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { SurfaceCard } from '../common/SurfaceCard';
import { Skeleton, SkeletonBlock } from '../states/Skeleton';

const QR_CODE_SIZE = 184;
const QUIET_ZONE_WIDTH = spacing.lg;

interface QrCodeCardProps extends PropsWithChildren {
  project: Project;
  url: string;
}

/** The code is dark on white in both colour schemes, as scanners expect. */
export function QrCodeCard({ project, url, children }: QrCodeCardProps) {
  const { t } = useTranslation(['invites', 'projects']);
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <>
      {project.status === 'draft' && (
        <Banner
          tone="warning"
          icon="eye-off-outline"
          title={t('projects:detail.draftTitle')}
          message={t('draftNote')}
        />
      )}
      <SurfaceCard style={styles.card}>
        <AppText variant="subheading" align="center">
          {project.title}
        </AppText>
        <View accessible role="img" aria-label={t('qrCode')} style={styles.quietZone}>
          <QRCode
            value={url}
            size={QR_CODE_SIZE}
            color={colors.onPrimary}
            backgroundColor={colors.onMedia}
          />
        </View>
        {children}
        <AppText selectable variant="secondary" color="textMuted" align="center" style={styles.url}>
          {url}
        </AppText>
      </SurfaceCard>
    </>
  );
}

export function QrCodeCardSkeleton() {
  const size = QR_CODE_SIZE + 2 * QUIET_ZONE_WIDTH;

  return (
    <Skeleton>
      <SurfaceCard style={useStyles().card}>
        <SkeletonBlock width="60%" height={24} />
        <SkeletonBlock width={size} height={size} borderRadius={radii.card} />
        <SkeletonBlock width="55%" height={36} />
        <SkeletonBlock width="75%" />
      </SurfaceCard>
    </Skeleton>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { alignItems: 'center', paddingVertical: spacing.xl },
  quietZone: {
    padding: QUIET_ZONE_WIDTH,
    borderRadius: radii.card,
    backgroundColor: colors.onMedia,
  },
  url: { alignSelf: 'stretch' },
}));
