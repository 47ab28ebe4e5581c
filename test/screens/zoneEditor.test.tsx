import { screen, waitFor } from '@testing-library/react-native';

import { buildRoundZone, buildZone } from '../factories/projects';
import { changeDevice, restartApp } from '../support/app';
import { enterText, fireMapEvent, getMapSource, pressButton } from '../support/interactions';
import { openProjectTool } from '../support/projectSteps';

const ZONE = buildZone();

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
