import { canReadProject } from '@nabura/domain/permissions';
import { buildProjectUrl } from '@nabura/domain/projectLinks';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { PillButton } from '../../components/common/PillButton';
import { QrCodeCard, QrCodeCardSkeleton } from '../../components/invites/QrCodeCard';
import { Footer } from '../../components/layout/Footer';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ProjectScreen } from '../../components/projects/ProjectScreen';
import { usePlatform } from '../../context/PlatformContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useShareDownload } from '../../hooks/useShareDownload';
import type { ScreenProps } from '../../navigation/routeTypes';

const QR_CODE_FILE = { fileName: 'nabura-qr-code.png', mimeType: 'image/png' };

export function ProjectLinkScreen({ route }: ScreenProps<'ProjectLink'>) {
  const { t } = useTranslation('invites');
  const { config, sharing } = usePlatform();
  const { projectId } = route.params;
  const [scheme] = config.apiUrl.split('://');
  const url = buildProjectUrl(`${scheme}://${config.linkHost}`, projectId);
  const [shareDownload, isDownloading] = useShareDownload();
  const [shareLink] = useAsyncAction((title: string) => sharing.shareMessage(`${title}\n${url}`));

  return (
    <ProjectScreen
      projectId={projectId}
      isAllowed={canReadProject}
      header={<ScreenHeader title={t('projectLink.title')} />}
      skeleton={<QrCodeCardSkeleton />}
    >
      {project => (
        <>
          <ScrollContent>
            <QrCodeCard project={project} url={url} />
            <AppText variant="secondary" color="textMuted" align="center">
              {t('projectLink.explanation')}
            </AppText>
            <PillButton
              variant="secondary"
              icon="download-outline"
              label={t('projectLink.saveQrCode')}
              isLoading={isDownloading}
              onPress={() => shareDownload(QR_CODE_FILE, `/projects/${projectId}/qr-code`)}
            />
          </ScrollContent>
          <Footer>
            <PillButton
              icon="share-outline"
              label={t('projectLink.share')}
              onPress={() => shareLink(project.title)}
            />
          </Footer>
        </>
      )}
    </ProjectScreen>
  );
}
