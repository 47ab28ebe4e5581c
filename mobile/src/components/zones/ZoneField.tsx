import type { Zone } from '@nabura/domain/zones';
import { useTranslation } from 'react-i18next';

import { useZoneAreaText } from '../../hooks/zones/useZoneAreaText';
import { IconTile } from '../common/IconTile';
import { ListCard } from '../common/ListCard';
import { Field } from '../forms/Field';
import { ZoneTile } from './ZoneTile';

interface ZoneFieldProps {
  zone: Zone | undefined;
  error?: string;
  onPress: () => void;
}

function ZoneCard({ zone, onPress }: { zone: Zone; onPress: () => void }) {
  const { t } = useTranslation('projects');
  const areaText = useZoneAreaText(zone);

  return (
    <ListCard
      leading={<ZoneTile zone={zone} />}
      title={t('zone.edit')}
      subtitle={areaText}
      onPress={onPress}
    />
  );
}

/** Shows the zone of a form and opens its editor. */
export function ZoneField({ zone, error, onPress }: ZoneFieldProps) {
  const { t } = useTranslation('projects');

  return (
    <Field label={t('zone.title')} error={error}>
      {zone ? (
        <ZoneCard zone={zone} onPress={onPress} />
      ) : (
        <ListCard
          leading={<IconTile icon="map-outline" />}
          title={t('zone.draw')}
          subtitle={t('zone.orImport')}
          onPress={onPress}
        />
      )}
    </Field>
  );
}
