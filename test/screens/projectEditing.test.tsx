import { screen, waitFor } from '@testing-library/react-native';

import { buildRoundZone, buildZone, createProject } from '../factories/projects';
import { createOrganiser } from '../factories/users';
import { changeDevice, launchApp, restartApp } from '../support/app';
import { startEnvironment } from '../support/environment';
import {
  enterText,
  fireMapEvent,
  getMapSource,
  pressButton,
  pressControl,
} from '../support/interactions';
import { openUnsentItemForm, submitWithLostResponse } from '../support/creationSteps';

const ZONE = buildZone();
const CORNERS = ZONE.coordinates[0].slice(0, -1).map(([lng, lat]) => ({ lat, lng }));

async function drawCorners(corners) {
  await pressButton(/^Draw it on the map/);
  for (const corner of corners) {
    await fireMapEvent('press', corner);
  }
}

function getDrawnZone() {
  return getMapSource('zones').data.features[0].geometry;
}

function listMarkers() {
  return screen.getByTestId('map').props.markers;
}

async function importFile(platform, content, byteCount = 1000) {
  platform.documentPicker.pickDocument.mockResolvedValue({
    fileName: 'areas.geojson',
    byteCount,
    readText: async () => JSON.stringify(content),
  });
  await pressButton('Import file');
}

async function openProjectTool(name) {
  const environment = await startEnvironment();
  const { project, organiser } = await createProject(environment.server);
  const url = `nabura://project/${project.id}/manage`;
  await launchApp(environment.platform, { account: organiser, url });
  await pressButton(name);
  return { ...environment, url };
}

describe('a new project', () => {
  async function fillForm() {
    const environment = await startEnvironment();
    const account = await createOrganiser(environment.server);
    await launchApp(environment.platform, { account, url: 'nabura://projects' });
    await pressButton('Create project');
    await enterText('Project name', 'Quiet streets');
    await drawCorners(CORNERS);
    await pressButton('Done');
    await screen.findByText('Edit zone');
    return environment;
  }

  test('is stored as a draft with the drawn zone', async () => {
    const { server } = await fillForm();

    await pressButton('Create project');

    await screen.findByText('Not published yet');
    expect(server.tables.projects).toMatchObject([{ title: 'Quiet streets', zone: ZONE }]);
  });

  test('waits in the list while offline and is sent on reconnection', async () => {
    const { platform } = await fillForm();
    await changeDevice(() => platform.network.setOnline(false));
    await pressButton('Create project');
    await screen.findByText('Waiting to send');

    await changeDevice(() => platform.network.setOnline(true));

    expect(await screen.findByText('Draft')).toBeOnTheScreen();
  });

  test('can be edited while it is unsent', async () => {
    const { server, platform } = await fillForm();
    await changeDevice(() => platform.network.setOnline(false));
    await pressButton('Create project');
    await screen.findByText('Waiting to send');

    await openUnsentItemForm();
    await enterText('Project name', 'Calm streets');
    await changeDevice(() => platform.network.setOnline(true));
    await pressButton('Create project');

    await waitFor(() =>
      expect(server.tables.projects).toMatchObject([{ title: 'Calm streets', zone: ZONE }]),
    );
  });

  test('keeps an edit that follows a lost response', async () => {
    const { server, platform } = await fillForm();
    await submitWithLostResponse(platform, 'Create project');

    await openUnsentItemForm();
    await enterText('Project name', 'Calm streets');
    await pressButton('Create project');

    await waitFor(() => expect(server.tables.projects).toMatchObject([{ title: 'Calm streets' }]));
  });

  test('stays published when its unsent edit arrives later', async () => {
    const { server, platform } = await fillForm();
    await submitWithLostResponse(platform, 'Create project');
    await openUnsentItemForm();
    await enterText('Project name', 'Calm streets');
    server.tables.projects[0].status = 'active';

    await pressButton('Create project');

    await waitFor(() => expect(server.tables.projects[0].title).toBe('Calm streets'));
    expect(server.tables.projects[0].status).toBe('active');
  });

  test('keeps its input when the app is killed', async () => {
    const { platform } = await fillForm();

    await restartApp(platform, { url: 'nabura://projects/new' });

    expect(await screen.findByLabelText('Project name')).toHaveDisplayValue('Quiet streets');
    expect(screen.getByText('3.0 km²')).toBeOnTheScreen();
  });

  test('leaves an empty form for the next project', async () => {
    const { platform } = await fillForm();
    await pressButton('Create project');
    await screen.findByText('Not published yet');

    await restartApp(platform, { url: 'nabura://projects/new' });
    await pressButton('Create project');

    expect(await screen.findByText('Please fill this in')).toBeOnTheScreen();
    expect(screen.getByText('Draw or import the project area')).toBeOnTheScreen();
  });
});

test('"Edit project" saves the title', async () => {
  const { server } = await openProjectTool('Edit project');

  await enterText('Project name', 'Blue Canal Street');
  await pressButton('Save');

  await screen.findByText('Changes saved');
  expect(server.tables.projects[0].title).toBe('Blue Canal Street');
});

test('"Edit project" keeps its input when the app is killed', async () => {
  const { platform, url } = await openProjectTool('Edit project');
  await enterText('Project name', 'Blue Canal Street');

  await restartApp(platform, { url });
  await pressButton('Edit project');

  expect(await screen.findByLabelText('Project name')).toHaveDisplayValue('Blue Canal Street');
});

test('closing a project removes the tools that change it', async () => {
  await openProjectTool(/^Status/);

  await pressControl('radio', /^Closed/);
  await pressButton('Close project');

  await screen.findByText('Closed');
  expect(screen.queryByRole('button', { name: /^(Edit|Create) / })).toBeNull();
});

describe('the zone editor', () => {
  async function openEditor() {
    const environment = await openProjectTool('Edit zone');
    await waitFor(() => expect(listMarkers()).toHaveLength(4));
    return environment;
  }

  test('saves a dragged corner', async () => {
    const { server } = await openEditor();

    await changeDevice(() => listMarkers()[1].onDragEnd({ lat: 52.07, lng: 5.14 }));
    await pressButton('Save');

    await screen.findByText('Changes saved');
    expect(server.tables.projects[0].zone.coordinates[0][1]).toEqual([5.14, 52.07]);
  });

  test('moves the selected corner to a tap', async () => {
    await openEditor();

    await changeDevice(() => listMarkers()[1].onPress());
    await fireMapEvent('press', { lat: 52.07, lng: 5.14 });

    expect(getDrawnZone().coordinates[0]).toEqual(ZONE.coordinates[0].with(1, [5.14, 52.07]));
  });

  test('restores a deleted corner with Undo', async () => {
    await openEditor();
    await changeDevice(() => listMarkers()[0].onPress());
    await pressButton('Delete');
    expect(listMarkers()).toHaveLength(3);

    await pressButton('Undo');

    expect(getDrawnZone()).toEqual(ZONE);
  });

  test('refuses an outline that crosses itself', async () => {
    await openEditor();

    await changeDevice(() => listMarkers()[0].onDragEnd({ lat: 52.09, lng: 5.15 }));

    expect(screen.getByText(/^The outline crosses itself/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('imports the area chosen by name', async () => {
    const { platform } = await openEditor();
    const geometry = buildRoundZone(300);
    const features = [
      { type: 'Feature', properties: { naam: 'Noord' }, geometry: ZONE },
      { type: 'Feature', properties: { naam: 'Côte' }, geometry },
    ];
    await importFile(platform, { type: 'FeatureCollection', features });

    await enterText('Search by name', 'cote');
    await pressButton(/km²$/);

    expect(getDrawnZone()).toEqual(geometry);
  });

  test('returns from the list of areas to the map on Close', async () => {
    const { platform } = await openEditor();
    const features = [ZONE, buildRoundZone(30)].map(geometry => ({
      type: 'Feature',
      properties: {},
      geometry,
    }));
    await importFile(platform, { type: 'FeatureCollection', features });
    await screen.findByText('Area 2');

    await pressButton('Close');

    expect(getDrawnZone()).toEqual(ZONE);
  });

  test('keeps an unsaved corner when the app is killed', async () => {
    const { platform, url } = await openEditor();
    await fireMapEvent('press', { lat: 52.09, lng: 5.14 });

    await restartApp(platform, { url });
    await pressButton('Edit zone');

    await waitFor(() => expect(listMarkers()).toHaveLength(5));
  });

  test('forgets a discarded corner', async () => {
    await openEditor();
    await fireMapEvent('press', { lat: 52.09, lng: 5.14 });

    await pressButton('Close');
    await pressButton('Discard');
    await pressButton('Edit zone');

    await waitFor(() => expect(getDrawnZone()).toEqual(ZONE));
  });

  test('ignores a tap while the corners are too many to show', async () => {
    const { platform } = await openEditor();
    await importFile(platform, buildRoundZone(300));
    await screen.findByText(/^Zoom in/);

    await fireMapEvent('press', { lat: 52.09, lng: 5.12 });

    expect(getDrawnZone()).toEqual(buildRoundZone(300));
  });

  test('says to export projected coordinates as WGS 84', async () => {
    const { platform } = await openEditor();

    await importFile(platform, buildZone({ lat: 455_000, lng: 136_000 }, 500));

    expect(await screen.findByText(/^areas.geojson .* Export it as WGS 84/)).toBeOnTheScreen();
  });

  test('refuses a file of more than 20 MB', async () => {
    const { platform } = await openEditor();

    await importFile(platform, ZONE, 21_000_000);

    expect(await screen.findByText(/is larger than 20 MB/)).toBeOnTheScreen();
  });

  test('keeps the outline when saving fails', async () => {
    const { platform } = await openEditor();
    await fireMapEvent('press', { lat: 52.09, lng: 5.14 });
    platform.network.interceptRequests(() => 503);

    await pressButton('Save');

    await screen.findByText('Nabura isn’t available right now.');
    expect(getDrawnZone().coordinates[0]).toContainEqual([5.14, 52.09]);
  });
});
