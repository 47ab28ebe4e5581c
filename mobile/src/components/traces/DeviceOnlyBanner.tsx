import { useTranslation } from 'react-i18next';

import { Banner } from '../common/Banner';

export function DeviceOnlyBanner({ message }: { message: string }) {
  const { t } = useTranslation('traces');
  return <Banner icon="phone-portrait-outline" title={t('sharing.deviceOnly')} message={message} />;
}
