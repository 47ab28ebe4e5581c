import { useTranslation } from 'react-i18next';

import { toFailure } from '../../api/failures';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOnline } from '../../hooks/useIsOnline';
import { EmptyView } from './EmptyView';

interface ErrorViewProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorView({ error, onRetry }: ErrorViewProps) {
  const { t } = useTranslation(['common', 'errors']);
  const isOnline = useIsOnline();
  const { failureCode } = toFailure(error);
  const retryAction = { label: t('actions.tryAgain'), onPress: onRetry };

  useAnnouncement(t(`errors:${failureCode}`));

  if (failureCode === 'not_found') {
    return (
      <EmptyView
        icon="eye-off-outline"
        tone="neutral"
        title={t('loadError.unavailableTitle')}
        message={t('loadError.unavailableMessage')}
      />
    );
  }
  if (!isOnline) {
    return (
      <EmptyView
        icon="cloud-offline-outline"
        tone="neutral"
        title={t('loadError.offlineTitle')}
        message={t('loadError.offlineMessage')}
        action={retryAction}
      />
    );
  }
  return (
    <EmptyView
      icon="alert-circle-outline"
      tone="danger"
      title={t('loadError.title')}
      message={t(`errors:${failureCode}`)}
      action={retryAction}
    />
  );
}
