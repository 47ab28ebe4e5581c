import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ZoneEditor } from '../../components/zones/ZoneEditor';
import { useProjectFormZone } from '../../hooks/projects/useProjectFormZone';
import type { ScreenProps } from '../../navigation/routeTypes';

export function CreateProjectZoneScreen({ route }: ScreenProps<'CreateProjectZone'>) {
  const { t } = useTranslation(['projects', 'common']);
  const { draftId, zone, storeZone } = useProjectFormZone(route.params?.unsentProjectId);

  return (
    <Screen>
      <ScreenHeader title={t('zone.title')} />
      <ZoneEditor
        draftId={draftId}
        initialZone={zone}
        saveLabel={t('common:actions.done')}
        onSave={storeZone}
      />
    </Screen>
  );
}
