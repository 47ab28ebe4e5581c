import { useTranslation } from 'react-i18next';

import licenses from '../../assets/licenses.json';
import { AppText } from '../../components/common/AppText';
import { Badge } from '../../components/common/Badge';
import { TextLink } from '../../components/common/TextLink';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { usePlatform } from '../../context/PlatformContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { ScreenProps } from '../../navigation/routeTypes';

export function LicenseDetailScreen({ route }: ScreenProps<'LicenseDetail'>) {
  const { packageName } = route.params;
  const { t } = useTranslation('settings');
  const { links } = usePlatform();
  const entry = licenses.packages.find(({ id }) => id === packageName);

  const [openTerms] = useAsyncAction((spdxId: string) =>
    links.openUrl(`https://spdx.org/licenses/${spdxId}.html`),
  );

  return (
    <Screen>
      <ScreenHeader title={t('licenses.title')} />
      {entry && (
        <ScrollContent>
          <AppText role="heading" variant="cardTitle">
            {packageName}
          </AppText>
          <Badge label={entry.license} />
          {entry.paragraphIndexes.map((paragraphIndex, index) => (
            <AppText key={index} variant="secondary" selectable>
              {licenses.paragraphs[paragraphIndex]}
            </AppText>
          ))}
          <TextLink label={t('licenses.openTerms')} onPress={() => openTerms(entry.license)} />
        </ScrollContent>
      )}
    </Screen>
  );
}
