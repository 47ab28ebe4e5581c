import { useTranslation } from 'react-i18next';

import { Banner } from '../common/Banner';

export function RestoredDraftBanner() {
  const { t } = useTranslation('contributions');

  return <Banner icon="document-text-outline" title={t('form.draftRestored')} />;
}
