import type { TripAnswer } from '@nabura/domain/traces';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../common/AppText';
import { Divider } from '../common/Divider';
import { ListRow } from '../common/ListRow';
import { SurfaceCard } from '../common/SurfaceCard';
import { FeelingFace } from './FeelingFace';

export function TripAnswerCard({ answer: { feeling, note } }: { answer: TripAnswer }) {
  const { t } = useTranslation('traces');

  return (
    <SurfaceCard>
      <ListRow
        leading={<FeelingFace feeling={feeling} size={34} color="link" />}
        title={t(`feelings.${feeling}`)}
        subtitle={t('detail.feeling')}
      />
      {!!note && (
        <>
          <Divider />
          <View>
            <AppText variant="secondary" color="textMuted">
              {t('questions.note')}
            </AppText>
            <AppText selectable>{note}</AppText>
          </View>
        </>
      )}
    </SurfaceCard>
  );
}
