import { DEGREE_LENGTH_M } from '@nabura/domain/edges';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinFacts } from '../../i18n/formatters';
import type { PrivacyZone } from '../../location/privacyZones';
import type { MapMarker } from '../../platform/maps';
import { createStyleHook } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { PRIVACY_ZONE_PIN } from './appearances';

function PrivacyZoneLabel({ label }: { label: string }) {
  const { t } = useTranslation('traces');

  return (
    <View style={useStyles().label}>
      <Icon name={PRIVACY_ZONE_PIN.icon} size={14} />
      <AppText variant="badge" numberOfLines={1} allowFontScaling={false}>
        {joinFacts(label, t('zones.notShared'))}
      </AppText>
    </View>
  );
}

/** The label sits south of the centre, so that it does not cover the start of a trip. */
export function createZoneLabelMarker({ id, label, center, radiusM }: PrivacyZone): MapMarker {
  return {
    id: `${id}:${label}`,
    position: { lat: center.lat - radiusM / 2 / DEGREE_LENGTH_M, lng: center.lng },
    content: <PrivacyZoneLabel label={label} />,
  };
}

const useStyles = createStyleHook(({ colors }) => ({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
}));
