import { LANDMARKS } from '../../neighbourhood/landmarks';
import { TOAST_DURATION_MS } from '../scenario';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'Privacy zones',
    // The surveyor has no seeded trace that a zone would trim.
    login: 'surveyor',
    run: async ({ t, advanceClock, capture, fillField, openLink, setDeviceState, tapControl }) => {
      await openLink('nabura://privacy-zones');
      await capture('Privacy zones, empty');
      await tapControl(t('traces:zones.add'));
      await capture('New zone');
      await tapControl(t('actions.save'));
      await capture('Privacy zones');
      await advanceClock(TOAST_DURATION_MS);

      await tapControl(t('traces:zones.add'));
      await setDeviceState({ position: LANDMARKS.station, isOnline: false });
      await tapControl(t('location.locate'));
      await tapControl(t('traces:zones.larger'));
      await tapControl(t('actions.save'));
      await capture('New zone, no name');
      await fillField(t('traces:zones.label'), t('traces:purposes.commute'));
      await tapControl(t('actions.save'));
      await capture('Privacy zones, offline');
      await advanceClock(TOAST_DURATION_MS);

      await tapControl(t('traces:purposes.commute'));
      await tapControl(t('traces:zones.delete'));
      await capture('Delete zone');
    },
  },
];
