import { screen, waitFor } from '@testing-library/react-native';

import { createProject, createProjectWithMember } from '../factories/projects';
import { measureClearanceM } from '../factories/traceArbitraries';
import { createTrace, createTracesOfNewResidents, movePosition } from '../factories/traces';
import { changeDevice, launchApp, restartApp } from '../support/app';
import {
  enterText,
  fireMapEvent,
  getMapSource,
  pressButton,
  pressControl,
} from '../support/interactions';
import {
  HOME,
  readPrivacyZones,
  startResidentEnvironment,
  storePrivacyZone,
} from '../support/traceSteps';

describe('history', () => {
  test("totals each month in the device's time zone", async () => {
    const { account, launchAt } = await startResidentEnvironment();
    await createTrace(account, { distanceM: 2000, startedAt: '2027-01-05T10:00:00Z' });
    await createTrace(account, { distanceM: 400, startedAt: '2026-12-31T23:30:00Z' });
    await createTrace(account, { distanceM: 800, startedAt: '2026-12-31T22:30:00Z' });

    await launchAt('traces');

    expect(await screen.findByText('2 trips · 2.4 km · 30 min')).toBeOnTheScreen();
    expect(screen.getByText('1 trip · 800 m · 10 min')).toBeOnTheScreen();
  });

  test('counts the trips of this month beyond the first page', async () => {
    const { account, launchAt } = await startResidentEnvironment();
    await Promise.all(Array.from({ length: 43 }, () => createTrace(account)));

    await launchAt('traces');

    expect(await screen.findByText('8.6')).toBeOnTheScreen();
  });

  test('hides a trip that is deleted offline, and deletes it after reconnecting', async () => {
    const { server, platform, account, launchAt } = await startResidentEnvironment();
    await createTrace(account);
    await launchAt('traces');
    await pressButton(/^Walk/);
    await pressButton('More options');
    await changeDevice(() => platform.network.setOnline(false));

    await pressButton('Delete trip');
    await pressButton('Delete');

    expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
    await changeDevice(() => platform.network.setOnline(true));
    await waitFor(() => expect(server.tables.traces).toEqual([]));
  });

  test('exports GPX without a zone that the server has not been trimmed by', async () => {
    const { platform, account, launchAt } = await startResidentEnvironment();
    const trace = await createTrace(account, { distanceM: 400 });
    await storePrivacyZone(platform, account);
    await launchAt(`trace/${trace.id}`);

    await pressButton('More options');
    await pressButton(/^Export as GPX/);

    const [file, gpx] = platform.sharing.shareTextFile.mock.lastCall;
    expect(file.fileName).toBe('nabura-2027-01-10.gpx');
    expect(gpx.match(/(?<=<time>)[^<]+/g)).toEqual(
      trace.segments[0].slice(18).map(point => point.t),
    );
  });
});

describe('privacy zones', () => {
  test('adds a zone with its label, centre and radius', async () => {
    const { platform, account, launchAt } = await startResidentEnvironment();
    const center = movePosition(HOME, 700);
    await launchAt('privacy-zones');

    await pressButton('Add a privacy zone');
    await enterText('Name', 'Studio');
    await fireMapEvent('press', center);
    await pressButton('Larger radius');
    await pressButton('Save');

    expect(await screen.findByText('250 m radius')).toBeOnTheScreen();
    expect(await readPrivacyZones(platform, account)).toMatchObject([{ label: 'Studio', center }]);
  });

  test('asks for a centre when there is no position', async () => {
    const { launchAt } = await startResidentEnvironment();
    await launchAt('privacy-zones', { locationPermission: 'denied' });

    await pressButton('Add a privacy zone');
    await pressButton('Save');

    expect(await screen.findByText('Choose the centre of the zone')).toBeOnTheScreen();
  });

  test('keeps the offset through an edit', async () => {
    const { platform, account, launchAt } = await startResidentEnvironment();
    const offset = { bearingDegrees: 12, distanceM: 34 };
    await storePrivacyZone(platform, account, { offset });
    await launchAt('privacy-zones');

    await pressButton(/^Home/);
    await fireMapEvent('press', movePosition(HOME, 30));
    await pressButton('Smaller radius');
    await pressButton('Save');

    await screen.findByText('150 m radius');
    expect(await readPrivacyZones(platform, account)).toMatchObject([{ offset }]);
  });

  test('deletes a zone after a confirmation', async () => {
    const { platform, account, launchAt } = await startResidentEnvironment();
    await storePrivacyZone(platform, account);
    await launchAt('privacy-zones');

    await pressButton(/^Home/);
    await pressButton('Delete zone');
    await pressButton('Delete');

    await screen.findByText('Keep your home off the map');
    expect(await readPrivacyZones(platform, account)).toEqual([]);
  });

  test('trims earlier uploads when the app was killed directly after storing the zone', async () => {
    const { server, platform, account, launchAt } = await startResidentEnvironment();
    await createTrace(account, { distanceM: 1000 });
    await storePrivacyZone(platform, account, { backlog: { cursor: null } });

    await launchAt('feed');

    await waitFor(() =>
      expect(measureClearanceM(server.tables.traces[0].segments, HOME)).toBeGreaterThan(200),
    );
  });

  test('says that earlier trips are untrimmed until the server has the replacement', async () => {
    const { server, platform, account, launchAt } = await startResidentEnvironment();
    await createTrace(account, { distanceM: 1000 });
    await launchAt('privacy-zones');
    await changeDevice(() => platform.network.setOnline(false));
    await pressButton('Add a privacy zone');
    await pressButton('Save');
    const banner = await screen.findByText('Earlier trips aren’t trimmed yet');

    await changeDevice(() => platform.network.setOnline(true));

    await waitFor(() => expect(banner).not.toBeOnTheScreen());
    expect(measureClearanceM(server.tables.traces[0].segments, HOME)).toBeGreaterThan(200);
  });

  test('sends no position for an unposted pin inside a zone', async () => {
    const { server, platform } = await startResidentEnvironment();
    const { member } = await createProjectWithMember(server);
    const [center, outsidePosition] = [33, 900].map(northM => movePosition(HOME, northM));
    await storePrivacyZone(platform, member, { center });
    await launchApp(platform, { account: member, url: 'nabura://map' });
    await fireMapEvent('longPress', center);

    await enterText('Title', 'A bench by the door');
    await changeDevice(() => platform.clock.advanceTime(1000));
    await fireMapEvent('press', outsidePosition);

    const listLatitudes = path =>
      platform.network.listRequests('GET', path).map(({ query }) => Number(query.lat));
    await waitFor(() => expect(listLatitudes('/geo/reverse')).toEqual([outsidePosition.lat]));
    await waitFor(() =>
      expect(listLatitudes('/contributions/similar')).toEqual([outsidePosition.lat]),
    );
  });

  test('keeps an upload that a new zone empties in the history', async () => {
    const { server, platform, account, launchAt } = await startResidentEnvironment();
    await createTrace(account);
    await storePrivacyZone(platform, account, { backlog: { cursor: null } });

    await launchAt('traces');

    await waitFor(() => expect(server.tables.traces).toEqual([]));
    expect(await screen.findByText('Only on this phone')).toBeOnTheScreen();
  });
});

describe('patterns', () => {
  const countFeatures = sourceId => getMapSource(sourceId).data.features.length;

  async function openPatternsOfThreeWalkers() {
    const { server, launchAt } = await startResidentEnvironment();
    await createTracesOfNewResidents(
      server,
      Array(3).fill({ tripAnswer: { purpose: 'school', feeling: 2 } }),
    );
    await launchAt('patterns');
    await screen.findByText('School');
  }

  test('shows the cells as a heat layer', async () => {
    await openPatternsOfThreeWalkers();

    expect([countFeatures('heat'), countFeatures('feeling')]).toEqual([5, 0]);
  });

  test('switches to the layer of feelings', async () => {
    await openPatternsOfThreeWalkers();

    await pressControl('radio', 'How it felt');

    expect([countFeatures('heat'), countFeatures('feeling')]).toEqual([0, 5]);
  });

  test('explains a filter with too few people', async () => {
    await openPatternsOfThreeWalkers();

    await pressControl('radio', 'Cycling');

    expect(await screen.findByText('Not enough people here yet')).toBeOnTheScreen();
    expect(countFeatures('heat')).toBe(0);
  });

  test("draws the user's own trace where no cell is shown", async () => {
    const { account, launchAt } = await startResidentEnvironment();
    await createTrace(account);

    await launchAt('patterns');

    await waitFor(() => expect(countFeatures('own-trips')).toBe(1));
  });

  test('sends the same bbox for homes in opposite corners of a grid square', async () => {
    const { platform, launchAt } = await startResidentEnvironment();
    platform.location.position = { lat: 52.0851, lng: 5.1151 };
    await launchAt('patterns');
    await screen.findByText('Not enough people here yet');

    platform.location.position = { lat: 52.0949, lng: 5.1249 };
    const [firstRequest] = platform.network.listRequests('GET', '/patterns');
    platform.network.requests.length = 0;
    await restartApp(platform, { url: 'nabura://patterns' });

    await waitFor(() =>
      expect(platform.network.listRequests('GET', '/patterns')[0]?.query).toEqual(
        firstRequest.query,
      ),
    );
  });

  test("lets an organiser export their project's cells", async () => {
    const { server, platform } = await startResidentEnvironment();
    const { project, organiser } = await createProject(server);
    await launchApp(platform, { account: organiser, url: 'nabura://patterns' });

    await pressButton('Export walking and cycling patterns');
    await pressButton(new RegExp(`^${project.title}`));

    await waitFor(() => expect(platform.sharing.shareDownload).toHaveBeenCalled());
    expect(platform.sharing.shareDownload.mock.lastCall[1]).toContain(
      `/projects/${project.id}/patterns/export`,
    );
  });
});
