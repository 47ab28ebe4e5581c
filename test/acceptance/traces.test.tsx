import { screen, waitFor } from '@testing-library/react-native';

import { measureClearanceM } from '../factories/traceArbitraries';
import { movePosition } from '../factories/traces';
import { changeDevice } from '../support/app';
import { pressButton } from '../support/interactions';
import {
  answerTripQuestions,
  HOME,
  readDeviceStorage,
  startResidentEnvironment,
  startWalkAtHome,
  walkNorth,
} from '../support/traceSteps';

async function waitForUpload(server) {
  await waitFor(() => expect(server.tables.traces).toHaveLength(1));
  return server.tables.traces[0];
}

test('check 5: a trace that starts in a 200 m zone is uploaded with no point within 200 m', async () => {
  const { server, platform } = await startWalkAtHome();

  await walkNorth(platform, 900, 600);
  await pressButton('Stop');
  await answerTripQuestions();

  const trace = await waitForUpload(server);
  expect(measureClearanceM(trace.segments, HOME)).toBeGreaterThan(200);
  expect(trace).toMatchObject({ distanceM: 540, tripAnswer: { purpose: 'school', feeling: 4 } });
});

test('check 6: 30 s in the background stops the trace and shows the Trip questions', async () => {
  const { server, platform, clock } = await startWalkAtHome();
  await walkNorth(platform, 900, 600);
  const lastPointTime = new Date(clock.getTimeMs()).toISOString();

  await changeDevice(() => platform.lifecycle.setInForeground(false));
  await walkNorth(platform, 45, 30);
  await changeDevice(() => platform.lifecycle.setInForeground(true));
  await walkNorth(platform, 45, 30);

  expect(await screen.findByText('How was your trip?')).toBeOnTheScreen();
  await answerTripQuestions();
  expect((await waitForUpload(server)).endedAt).toBe(lastPointTime);
});

test('check 7: a recording of 40 s and 60 m is not saved, and a message says why', async () => {
  const { platform } = await startWalkAtHome();

  await walkNorth(platform, 60, 40);
  await pressButton('Stop');

  expect(
    await screen.findByText(/at least 100\sm and 1\sminute.*60\sm in 40\ss/),
  ).toBeOnTheScreen();
  await pressButton('Done');
  expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
  expect(platform.network.listRequests('POST', '/traces')).toEqual([]);
  expect(readDeviceStorage(platform)).not.toContain('"points"');
});

test('a first fix 60 km away adds nothing to the distance', async () => {
  const { server, platform, launchAt } = await startResidentEnvironment();
  platform.location.position = movePosition(HOME, 0, 60_000);
  await launchAt('traces');
  await pressButton('Start walk');
  await pressButton('Record without a zone');
  await screen.findByText('Recording your walk');

  platform.location.position = HOME;
  await walkNorth(platform, 2100, 1400);
  await pressButton('Stop');
  await answerTripQuestions();

  // The first right sample comes one step of 15 m after HOME.
  expect((await waitForUpload(server)).distanceM).toBe(2085);
});
