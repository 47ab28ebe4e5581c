import type { Position } from '@nabura/domain/geometry';
import type { Project } from '@nabura/domain/projects';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/common/ToastProvider';
import { useAccount } from '../../context/AccountContext';
import { usePlatform } from '../../context/PlatformContext';
import { detectZoneEntry } from '../../location/zoneEntry';
import type { ZonePresence } from '../../location/zoneEntry';
import type { CollectionDefinition } from '../../offline/recordStorage';
import { useProjectsWithExactZones } from '../projects/useProjectsWithExactZones';
import { useCurrentUser } from '../useCurrentUser';
import { usePosition } from '../useLocation';
import { useCollection } from '../useStoredRecords';

/** A fix from cell towers, or an approximate location, can be off by a whole neighbourhood. */
const MAX_ACCURACY_M = 150;

/** Keyed by project id. */
const PRESENCE_COLLECTION: CollectionDefinition<ZonePresence> = {
  name: 'zonePresence',
  isKeptAfterSignOut: true,
};

function useAccuratePosition(): Position | null {
  const { locationTracker } = useAccount();
  const position = usePosition();
  const [isAccurate, setIsAccurate] = useState(true);

  useEffect(
    () =>
      locationTracker.subscribeToSamples(sample =>
        setIsAccurate(sample.accuracyM <= MAX_ACCURACY_M),
      ),
    [locationTracker],
  );

  return isAccurate ? position : null;
}

/** Never prompts, since it also runs during a trace. Without the permission it shows a toast. */
export function useZoneAlerts(): void {
  const { t } = useTranslation('notifications');
  const { clock, crashReporter, notifications } = usePlatform();
  const { showToast } = useToast();
  const presences = useCollection(PRESENCE_COLLECTION);
  const projects = useProjectsWithExactZones();
  const position = useAccuratePosition();
  const isMuted = useCurrentUser().mutedNotificationCategories.includes('zoneAlerts');

  async function showAlert(project: Project) {
    const title = t('zoneAlert.title', { project: project.title });
    if (!(await notifications.hasPermission())) {
      showToast(title);
      return;
    }

    await notifications.showNotification({
      id: `zone:${project.id}`,
      channel: { id: 'zoneAlerts', name: t('channels.zoneAlerts') },
      title,
      body: t('zoneAlert.body'),
      url: `nabura://project/${project.id}`,
    });
  }

  const checkZone = useEffectEvent(async (project: Project, currentPosition: Position) => {
    const previous = presences.getRecord(project.id);
    const entry = detectZoneEntry(previous, project.zone, currentPosition, clock.getTimeMs());

    if (entry.presence.isInside !== previous?.isInside) {
      await presences.putRecord(project.id, entry.presence);
    }
    if (entry.shouldAlert && !isMuted) {
      await showAlert(project);
    }
  });

  useEffect(() => {
    if (!position) {
      return;
    }
    for (const project of projects.filter(({ status }) => status === 'active')) {
      checkZone(project, position).catch(crashReporter.recordError);
    }
  }, [position, projects, crashReporter]);
}
