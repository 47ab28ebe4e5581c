import { useTranslation } from 'react-i18next';

import { Banner } from '../common/Banner';
import { ListSkeleton } from './Skeletons';

interface SectionPlaceholderProps {
  isError: boolean;
  onRetry: () => void;
}

/** The loading or error state of a short list within a screen. */
export function SectionPlaceholder({ isError, onRetry }: SectionPlaceholderProps) {
  const { t } = useTranslation();

  return isError ? (
    <Banner
      tone="neutral"
      icon="cloud-offline-outline"
      title={t('loadError.title')}
      action={{ label: t('actions.tryAgain'), onPress: onRetry }}
    />
  ) : (
    <ListSkeleton rowCount={1} />
  );
}
