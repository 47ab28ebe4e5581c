import { dragOnMap, tapMap } from '../../browser/mapActions';
import { PROJECTS } from '../../seed/projects';
import type { Scenario } from '../scenario';

const { buildingSurvey, molenbuurt, orchard } = PROJECTS;

const DISTRICT_FEATURES = [
  'Molenbuurt',
  'Westerpark',
  'Oude Haven',
  'Stationsbuurt',
  'Oosthoek',
].map((naam, index) => ({
  type: 'Feature',
  properties: { naam },
  geometry: Object.values(PROJECTS)[index]?.zone,
}));

const PROJECTED_RING = [
  [136_000, 455_000],
  [137_000, 455_000],
  [137_000, 456_000],
];

function createGeoJsonFile(name: string, content: object) {
  return { name, mimeType: 'application/geo+json', buffer: Buffer.from(JSON.stringify(content)) };
}

export const scenarios: Scenario[] = [
  {
    name: 'Manage project',
    login: 'organiser',
    run: async ({ t, capture, openLink, scrollToText, tapControl }) => {
      await tapControl(t('tabs.Projects'));
      await capture('Projects, organiser');
      await openLink(`nabura://project/${orchard.id}`);
      await capture('Project, draft');
      await openLink(`nabura://project/${molenbuurt.id}`);
      await capture('Project, organiser');

      await tapControl(t('projects:tools.title'));
      await capture('Manage project');
      await scrollToText(t('projects:tools.exportContributions'));
      await capture('Manage project, scrolled');
      await tapControl(t('projects:tools.status'));
      await capture('Status');
      await tapControl(t('projects:statusDescriptions.closed'));
      await capture('Status, confirmation');
      await tapControl(t('actions.cancel'));

      await tapControl(t('projects:form.editTitle'));
      await capture('Edit project');
      await openLink(`nabura://project/${molenbuurt.id}/zone`);
      await capture('Edit zone');
      await openLink(`nabura://project/${PROJECTS.stationSquare.id}/manage`);
      await capture('Manage project, not allowed');
    },
  },
  {
    name: 'New project',
    login: 'organiser',
    run: async phone => {
      const { t, capture, fillField, openLink, pickFiles, tapControl } = phone;
      await openLink('nabura://projects');
      await tapControl(t('projects:form.create'));
      await capture('New project');
      await tapControl(t('projects:form.create'));
      await capture('New project, incomplete');

      await tapControl(t('projects:zone.draw'));
      await capture('Zone, empty');
      await tapMap(phone, [0.2, 0.25], [0.7, 0.2], [0.75, 0.7], [0.45, 0.08]);
      await capture('Zone, crossing');
      await dragOnMap(phone, [0.45, 0.08], [0.25, 0.75]);
      await tapMap(phone, [0.75, 0.7]);
      await capture('Zone, corner selected');
      await tapControl(t('actions.cancel'));

      const projectedZone = { type: 'Polygon', coordinates: [PROJECTED_RING] };
      await pickFiles(
        t('projects:import.action'),
        createGeoJsonFile('wijk-rd.geojson', projectedZone),
      );
      await capture('Import, projected coordinates');
      const districts = { type: 'FeatureCollection', features: DISTRICT_FEATURES };
      await pickFiles(
        t('projects:import.chooseAnother'),
        createGeoJsonFile('wijken.json', districts),
      );
      await capture('Import, several areas');
      await tapControl('Oude Haven');
      await capture('Zone, imported');

      await tapControl(t('actions.done'));
      await fillField(t('projects:form.title'), 'A livelier harbour');
      await capture('New project, complete');
      await phone.launchApp();
      await tapControl(t('tabs.Projects'));
      await tapControl(t('projects:form.create'));
      await capture('New project, restored');
      await phone.setDeviceState({ isOnline: false });
      await tapControl(t('projects:form.create'));
      await capture('New project, waiting to send');
    },
  },
  {
    name: 'Members',
    login: 'organiser',
    run: async ({ t, capture, openLink, stubResponse, tapControl }) => {
      await openLink(`nabura://project/${buildingSurvey.id}/members`);
      await capture('Members');
      await tapControl(t('projects:members.groups.banned'));
      await capture('Members, nobody banned');

      const person = { id: orchard.id, displayName: 'Rob Stam', bannedAt: new Date() };
      await stubResponse('/projects/*/bans', { items: [person], nextCursor: null });
      await tapControl(t('projects:members.groups.all'));
      await tapControl(t('projects:members.groups.banned'));
      await tapControl(person.displayName);
      await capture('Members, lift a ban');
      await tapControl(t('actions.cancel'));

      await tapControl(t('projects:members.groups.all'));
      await tapControl('Henk Bos');
      await capture('Members, menu');
      await tapControl(t('projects:members.changeRole'));
      await capture('Members, role');
    },
  },
];
