import { randomUUID } from 'node:crypto';

import { measureTrip } from '../../mobile/src/location/tripTotals';
import { openSession } from '../../mobile/src/store/session';
import { saveTrip } from '../../mobile/src/store/traces/tripActions';
import { createResident } from '../factories/users';
import { runAfterTest, startEnvironment, storeSignIn } from './environment';

/** Signs a new resident in without rendering. `account` is the app's and `resident` the server's. */
export async function openDevice(environment = null) {
  const { server, platform } = environment ?? (await startEnvironment());
  const resident = await createResident(server);
  await storeSignIn(platform, resident, { locationPermission: 'denied' });
  const session = await openSession(platform);
  const account = session.getAccount();
  runAfterTest(session.close);
  platform.network.requests.length = 0;

  async function savePoints(points) {
    const trace = { id: randomUUID(), mode: 'walk', segments: [points], tripAnswer: null };
    await saveTrip(account, { trace, totals: measureTrip(points) }, 'Walk');
    return trace.id;
  }

  function waitForAttempt() {
    return new Promise(resolve => account.outbox.subscribeToAttempts(resolve));
  }

  async function flushOutbox() {
    platform.network.interceptRequests();
    platform.network.setOnline(true);
    while (account.outbox.listItems().length > 0) {
      expect((await waitForAttempt()).failure).toBeNull();
    }
  }

  const listStoredSegments = () => server.tables.traces.flatMap(trace => trace.segments);
  const listSentSegments = method =>
    platform.network.requests
      .filter(request => request.method === method)
      .flatMap(request => JSON.parse(request.body).segments);

  return {
    server,
    platform,
    resident,
    account,
    savePoints,
    waitForAttempt,
    flushOutbox,
    listSentSegments,
    listStoredSegments,
  };
}
