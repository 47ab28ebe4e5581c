import { extractPosition } from '@nabura/domain/geometry';
import type { Questionnaire } from '@nabura/domain/questionnaires';
import { listResponsePins } from '@nabura/domain/responses';
import type { ResponsePin } from '@nabura/domain/responses';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAccount } from '../../context/AccountContext';
import { useLocalResponses } from '../../hooks/questionnaires/useLocalResponses';
import { usePosition } from '../../hooks/useLocation';
import type { OutboxItem } from '../../offline/outboxItem';
import { createStyleHook } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { Badge } from '../common/Badge';
import type { PinAppearance } from '../map/MapPin';
import { ResponseMap } from '../responses/ResponseMap';

const UPLOAD_APPEARANCES = {
  sent: { tone: 'brand', icon: 'checkmark' },
  pending: { tone: 'warning', icon: 'time-outline' },
  failed: { tone: 'danger', icon: 'alert-circle-outline' },
} satisfies Record<string, PinAppearance>;

interface SurveyMapProps {
  questionnaire: Questionnaire;
  sentPins: ResponsePin[] | undefined;
  bottomInset: number;
}

export function SurveyMap({ questionnaire, sentPins, bottomInset }: SurveyMapProps) {
  const { t } = useTranslation('questionnaires');
  const styles = useStyles();
  const { locationTracker } = useAccount();
  const devicePosition = usePosition();
  const { unsentItems } = useLocalResponses(questionnaire.id);

  // The default watch derives its position from networks, which the site may lack.
  useEffect(() => locationTracker.requireHighAccuracy(), [locationTracker]);

  const groups = useMemo(() => {
    function listUnsentPins(status: OutboxItem['status']) {
      const responses = unsentItems
        .filter(item => item.status === status)
        .map(item => item.payload);
      return listResponsePins(responses, extractPosition);
    }

    return (['sent', 'pending', 'failed'] as const).map(state => ({
      ...UPLOAD_APPEARANCES[state],
      state,
      pins: state === 'sent' ? (sentPins ?? []) : listUnsentPins(state),
    }));
  }, [sentPins, unsentItems]);

  return (
    <>
      <ResponseMap
        questionnaire={questionnaire}
        groups={groups}
        devicePosition={devicePosition}
        bottomInset={bottomInset}
      />
      <View style={styles.legend}>
        {groups.map(({ state, tone, icon, pins }) => (
          <Badge
            key={state}
            tone={tone}
            icon={icon}
            label={`${t(`uploadStates.${state}`)} ${pins.length}`}
          />
        ))}
      </View>
    </>
  );
}

const useStyles = createStyleHook(({ colors, shadow }) => ({
  legend: {
    position: 'absolute',
    top: spacing.md,
    alignSelf: 'center',
    maxWidth: '92%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.raised,
    boxShadow: shadow,
  },
}));
