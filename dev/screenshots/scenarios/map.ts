import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'Map',
    login: 'resident',
    run: async ({ t, capture, failRequests, setDeviceState, tapControl }) => {
      await tapControl(t('tabs.Map'));
      await capture('Map');

      await tapControl(t('map:popular.title'));
      await capture('Map, popular here');

      await tapControl(t('map:popular.title'));
      await failRequests('/map');
      await tapControl(t('contributions:typeFilters.place'));
      await capture('Map, error');

      await setDeviceState({ isOnline: false });
      await tapControl(t('all'));
      await capture('Map, offline');

      await tapControl(t('map:zones.title'));
      await capture('Map, project areas');
    },
  },
  {
    name: 'Map without location or tiles',
    login: 'resident',
    deviceState: { locationPermission: 'blocked', areTilesAvailable: false },
    run: async ({ t, capture, tapControl }) => {
      await tapControl(t('tabs.Map'));
      await capture('Map, no location, no tiles');

      await tapControl(t('map:locate'));
      await capture('Map, location blocked');
    },
  },
];
