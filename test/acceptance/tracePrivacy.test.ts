import { measureDistanceM } from '@nabura/domain/geometry';
import fc from 'fast-check';

import { savePrivacyZone } from '../../mobile/src/store/traces/privacyZoneActions';
import { PRIVACY_ZONE_COLLECTION } from '../../mobile/src/store/traces/privacyZoneStorage';
import { deleteTrip } from '../../mobile/src/store/traces/tripActions';
import { tracesApi } from '../../mobile/src/store/tracesApi';
import { measureClearanceM, tripWithZonesArbitrary } from '../factories/traceArbitraries';
import { buildSegment, createTrace, movePosition } from '../factories/traces';
import { startEnvironment } from '../support/environment';
import { openDevice } from '../support/traceDevice';
import { buildPrivacyZone, HOME, readDeviceStorage } from '../support/traceSteps';

const PROPERTY_OPTIONS = { numRuns: 25 };
const WALK_FROM_HOME = buildSegment({ distanceM: 1000 });

async function saveZones(account, zones) {
  await Promise.all(zones.map(zone => savePrivacyZone(account, zone)));
}

describe.each([
  {
    timing: 'before the trip',
    method: 'POST',
    async runSteps({ account, savePoints }, { points, zones }) {
      await saveZones(account, zones);
      await savePoints(points);
    },
  },
  {
    timing: 'while the trip waits in the outbox',
    method: 'POST',
    async runSteps({ account, platform, savePoints }, { points, zones }) {
      platform.network.setOnline(false);
      await savePoints(points);
      await saveZones(account, zones);
    },
  },
  {
    timing: 'after the upload',
    method: 'PUT',
    async runSteps({ account, resident }, { points, zones }) {
      await createTrace(resident, { segments: [points] });
      await saveZones(account, zones);
    },
  },
])('with zones added $timing', ({ method, runSteps }) => {
  async function expectForEveryTrip(assertResult) {
    const environment = await startEnvironment();
    let sentSegmentCount = 0;

    const property = fc.asyncProperty(tripWithZonesArbitrary, async trip => {
      environment.server.tables.traces.length = 0;
      const device = await openDevice(environment);
      await runSteps(device, trip);
      await device.flushOutbox();

      assertResult(device, trip);
      sentSegmentCount += device.listSentSegments(method).length;
    });

    await fc.assert(property, PROPERTY_OPTIONS);
    expect(sentSegmentCount).toBeGreaterThan(10);
  }

  test('no point or line that is sent or stays stored lies inside a zone', async () => {
    await expectForEveryTrip(({ listSentSegments, listStoredSegments }, { zones }) => {
      const segments = [...listSentSegments(method), ...listStoredSegments()];

      for (const { center, radiusM } of zones) {
        expect(measureClearanceM(segments, center)).toBeGreaterThan(radiusM);
      }
    });
  });

  test("requests hold recorded points only, so no zone's centre and no distance", async () => {
    await expectForEveryTrip(({ platform, listSentSegments }, { points }) => {
      const allowedBody = {
        id: expect.any(String),
        mode: 'walk',
        segments: expect.any(Array),
        tripAnswer: null,
      };

      for (const { path, query, body } of platform.network.requests) {
        expect(path).toMatch(/^\/traces(\/[\da-f-]{36})?$/);
        expect(query).toEqual({});
        expect([null, allowedBody]).toContainEqual(JSON.parse(body || 'null'));
      }
      expect(points).toEqual(expect.arrayContaining(listSentSegments(method).flat()));
    });
  });
});

test('two trips that differ only inside a zone send the same segments', async () => {
  const { account, savePoints, flushOutbox, listSentSegments } = await openDevice();
  await savePrivacyZone(account, buildPrivacyZone());

  await savePoints(WALK_FROM_HOME);
  await savePoints(WALK_FROM_HOME.slice(12));
  await flushOutbox();

  expect(listSentSegments('POST')).toEqual([WALK_FROM_HOME.slice(18), WALK_FROM_HOME.slice(18)]);
});

test('adding a zone removes its points and cells from the server, on every page', async () => {
  const { server, resident, account, flushOutbox, listStoredSegments } = await openDevice();
  await Promise.all(Array.from({ length: 25 }, () => createTrace(resident, { distanceM: 1000 })));

  await savePrivacyZone(account, buildPrivacyZone());
  await flushOutbox();

  const cellDistancesM = server.tables.patternCells.map(cell => measureDistanceM(cell, HOME));
  expect(listStoredSegments()).toEqual(Array(25).fill(WALK_FROM_HOME.slice(18)));
  expect(Math.min(...cellDistancesM)).toBeGreaterThan(300);
});

test.each([
  ['enlarging', { radiusM: 500 }, 33],
  ['moving', { center: movePosition(HOME, 400) }, 38],
])('%s a zone trims earlier uploads again', async (_change, changes, firstIndex) => {
  const { account, savePoints, flushOutbox, listStoredSegments } = await openDevice();
  const zone = buildPrivacyZone();
  await savePrivacyZone(account, zone);
  await savePoints(WALK_FROM_HOME);
  await flushOutbox();

  await savePrivacyZone(account, { ...zone, ...changes });
  await flushOutbox();

  expect(listStoredSegments()).toEqual([WALK_FROM_HOME.slice(firstIndex)]);
});

test('renaming or shrinking a zone sends no request', async () => {
  const { platform, account, flushOutbox } = await openDevice();
  const zone = buildPrivacyZone();
  await savePrivacyZone(account, zone);
  await flushOutbox();
  platform.network.requests.length = 0;

  await savePrivacyZone(account, { ...zone, label: 'Flat', radiusM: 100 });
  await flushOutbox();

  expect(platform.network.requests).toEqual([]);
});

test('a zone that is added and renamed offline is applied after reconnecting', async () => {
  const { platform, resident, account, flushOutbox, listStoredSegments } = await openDevice();
  await createTrace(resident, { distanceM: 1000 });
  platform.network.setOnline(false);

  const zone = buildPrivacyZone();
  await savePrivacyZone(account, zone);
  await savePrivacyZone(account, { ...zone, label: 'Flat' });
  await flushOutbox();

  expect(listStoredSegments()).toEqual([WALK_FROM_HOME.slice(18)]);
});

test('deleting a zone does not restore its points in an unsent trace', async () => {
  const { platform, account, savePoints, flushOutbox, listSentSegments } = await openDevice();
  const zone = buildPrivacyZone();
  platform.network.setOnline(false);
  await savePoints(WALK_FROM_HOME);
  await savePrivacyZone(account, zone);

  await account.storage.getCollection(PRIVACY_ZONE_COLLECTION).removeRecord(zone.id);
  await flushOutbox();

  expect(listSentSegments('POST')).toEqual([WALK_FROM_HOME.slice(18)]);
});

test('an unsent trace is trimmed when nothing but the zone itself was stored', async () => {
  const { platform, account, savePoints, flushOutbox, listSentSegments } = await openDevice();
  const zone = buildPrivacyZone();
  platform.network.setOnline(false);
  await savePoints(WALK_FROM_HOME);

  await account.storage.getCollection(PRIVACY_ZONE_COLLECTION).putRecord(zone.id, zone);
  await flushOutbox();

  expect(listSentSegments('POST')).toEqual([WALK_FROM_HOME.slice(18)]);
});

test('a zone that is enlarged during its own replacement is applied at the new size', async () => {
  const { platform, resident, account, waitForAttempt, listStoredSegments } = await openDevice();
  await createTrace(resident, { distanceM: 1000 });
  const zone = buildPrivacyZone();
  platform.network.interceptRequests(request =>
    request.method === 'PUT' ? savePrivacyZone(account, { ...zone, radiusM: 500 }) : undefined,
  );

  await savePrivacyZone(account, zone);
  await waitForAttempt();

  expect(listStoredSegments()).toEqual([WALK_FROM_HOME.slice(33)]);
});

describe('after an upload whose response was lost', () => {
  async function loseUploadResponse() {
    const device = await openDevice();
    device.platform.network.interceptRequests(({ method }) =>
      method === 'POST' ? 'dropResponse' : undefined,
    );
    const traceId = await device.savePoints(WALK_FROM_HOME);
    await device.waitForAttempt();
    expect(device.listStoredSegments()).toEqual([WALK_FROM_HOME]);
    return { ...device, traceId };
  }

  test.each([
    [200, [WALK_FROM_HOME.slice(18)]],
    [1000, []],
  ])('a new zone of %d m trims the copy that arrived', async (radiusM, expected) => {
    const { account, flushOutbox, listStoredSegments } = await loseUploadResponse();

    await savePrivacyZone(account, buildPrivacyZone({ radiusM }));
    await flushOutbox();

    expect(listStoredSegments()).toEqual(expected);
  });

  test('deleting the trip deletes the copy that arrived', async () => {
    const { account, traceId, flushOutbox, listStoredSegments } = await loseUploadResponse();

    await deleteTrip(account, traceId);
    await flushOutbox();

    expect(listStoredSegments()).toEqual([]);
  });
});

test.each([200, 1000])(
  'a new zone of %d m removes its points from the stored query cache',
  async radiusM => {
    const { platform, resident, account, flushOutbox } = await openDevice();
    const trace = await createTrace(resident, { start: movePosition(HOME, 7), distanceM: 1000 });
    const firstLatitude = String(trace.segments[0][0].lat);
    const { getTrace, listTraces } = tracesApi.endpoints;
    await account.store.dispatch(getTrace.initiate(trace.id, { subscribe: false }));
    await account.store.dispatch(listTraces.initiate(undefined, { subscribe: false }));
    await savePrivacyZone(account, buildPrivacyZone({ center: movePosition(HOME, -5000) }));
    await flushOutbox();
    expect(readDeviceStorage(platform)).toContain(firstLatitude);

    await savePrivacyZone(account, buildPrivacyZone({ radiusM }));
    await flushOutbox();

    expect(readDeviceStorage(platform)).not.toContain(firstLatitude);
  },
);
