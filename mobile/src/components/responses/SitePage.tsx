import { extractPosition } from '@nabura/domain/geometry';
import type { Zone } from '@nabura/domain/zones';
import { useTranslation } from 'react-i18next';

import { useAccuracyLabel } from '../../hooks/questionnaires/useAccuracyLabel';
import type { UpdateDraft } from '../../hooks/questionnaires/useResponseDraft';
import { useLocationState } from '../../hooks/useLocation';
import { isFollowingDevice } from '../../store/responseDrafts';
import type { ResponseDraft } from '../../store/responseDrafts';
import { Banner } from '../common/Banner';
import { LocationField } from '../map/LocationField';
import { PhotoField } from '../photos/PhotoField';
import { RESPONSE_PIN } from '../questionnaires/appearances';
import { PageHeading } from './PageHeading';
import { PrivacyZoneBanner } from './PrivacyZoneBanner';

/** Beyond this, the pin may well be on the building next door. */
const POOR_ACCURACY_M = 20;

interface SitePageProps {
  draft: ResponseDraft;
  updateDraft: UpdateDraft;
  zone: Zone | undefined;
  isLocating: boolean;
  error: string | undefined;
}

export function SitePage({ draft, updateDraft, zone, isLocating, error }: SitePageProps) {
  const { t } = useTranslation('questionnaires');
  const { permission } = useLocationState();
  const accuracyLabel = useAccuracyLabel(draft);
  const position = extractPosition(draft);
  const isRefused = permission === 'denied' || permission === 'blocked';

  return (
    <>
      <PageHeading title={t('site.title')} hint={t('site.hint')} />
      {isRefused && !position && (
        <Banner tone="warning" icon="locate-outline" title={t('site.noPermission')} />
      )}
      <LocationField
        value={position}
        onChange={({ lat, lng }, sample) =>
          updateDraft(current => ({ ...current, lat, lng, accuracyM: sample?.accuracyM ?? null }))
        }
        pin={RESPONSE_PIN}
        zone={zone}
        isFollowingPin={isFollowingDevice(draft)}
        annotation={isLocating && !position ? t('site.locating') : accuracyLabel}
        error={error}
      />
      {(draft.accuracyM ?? 0) > POOR_ACCURACY_M && (
        <Banner tone="warning" icon="locate-outline" title={t('site.poorAccuracy')} />
      )}
      <PrivacyZoneBanner position={position} />
      <PhotoField
        photoKeys={draft.photoKeys}
        onChange={photoKeys => updateDraft(current => ({ ...current, photoKeys }))}
      />
    </>
  );
}
