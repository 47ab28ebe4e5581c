import { useTranslation } from 'react-i18next';

import { Divider } from '../common/Divider';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { SurfaceCard } from '../common/SurfaceCard';

export function AnsweringNotes() {
  const { t } = useTranslation('questionnaires');

  return (
    <SurfaceCard>
      <ListRow
        title={t('intro.privacyTitle')}
        subtitle={t('intro.privacyMessage')}
        leading={<IconTile icon="shield-checkmark-outline" />}
      />
      <Divider />
      <ListRow
        title={t('intro.draftTitle')}
        subtitle={t('intro.draftMessage')}
        leading={<IconTile icon="bookmark-outline" />}
      />
    </SurfaceCard>
  );
}
