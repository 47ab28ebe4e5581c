import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { MAX_RECORDED_POINT_COUNT } from '../../mobile/src/store/traces/recorder';
import { movePosition } from '../factories/traces';
import { changeDevice, restartApp } from '../support/app';
import { enterText, getMapSource, pressButton, pressControl } from '../support/interactions';
import {
  answerTripQuestions,
  HOME,
  readDeviceStorage,
  readPrivacyZones,
  startResidentEnvironment,
  startWalk,
  startWalkAtHome,
  storePrivacyZone,
  walkNorth,
} from '../support/traceSteps';

const HIDDEN_LATITUDE = movePosition(HOME, 15).lat.toFixed(6);

async function recordWalk(distanceM = 900) {
  const environment = await startWalkAtHome();
  await walkNorth(environment.platform, distanceM, distanceM / 1.5);
  await pressButton('Stop');
  await screen.findByText('How was your trip?');
  return environment;
}

describe('starting', () => {
  test('is disabled, with a prompt, when location is denied', async () => {
    const { launchAt } = await startResidentEnvironment();

    await launchAt('traces', { locationPermission: 'denied' });

    expect(await screen.findByText('Allow location while using the app')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start walk' })).toBeDisabled();
  });

  test('offers a zone before the first recording and starts once it is saved', async () => {
    const { platform, account, launchAt } = await startResidentEnvironment();
    await launchAt('traces');

    await pressButton('Start cycle');
    await pressButton('Add a privacy zone');
    await pressButton('Save and start');

    expect(await screen.findByText('Recording your ride')).toBeOnTheScreen();
    expect(await readPrivacyZones(platform, account)).toMatchObject([
      { center: HOME, radiusM: 200 },
    ]);
  });

  test('does not repeat a declined offer', async () => {
    const { launchAt } = await startResidentEnvironment();
    await launchAt('traces');
    await pressButton('Start walk');
    await pressButton('Record without a zone');
    await pressButton('Stop');
    await pressButton('Done');

    await pressButton('Start walk');

    expect(await screen.findByText('Recording your walk')).toBeOnTheScreen();
  });

  test('repeats an offer that was dismissed without an answer', async () => {
    const { launchAt } = await startResidentEnvironment();
    await launchAt('traces');
    await pressButton('Start walk');
    const sheetTitle = await screen.findByText('Keep your home off the map');
    await fireEventAsync(sheetTitle, 'accessibilityEscape');

    await pressButton('Start walk');

    expect(await screen.findByText('Keep your home off the map')).toBeOnTheScreen();
  });

  test('waits for a fix', async () => {
    const { platform, account, launchAt } = await startResidentEnvironment();
    platform.location.position = null;
    await storePrivacyZone(platform, account);
    await launchAt('traces');

    await startWalk();

    expect(screen.getByText('Finding your position…')).toBeOnTheScreen();
  });
});

describe('recording', () => {
  test('shows the time, the distance and both parts of the line', async () => {
    const { platform } = await startWalkAtHome();

    await walkNorth(platform, 600, 400);

    const parts = getMapSource('recent-line').data.features.map(line => line.properties.part);
    expect(screen.getByText('6:40')).toBeOnTheScreen();
    expect(screen.getByText('0.60')).toBeOnTheScreen();
    expect(parts).toEqual(['hidden', 'shared']);
  });

  test.each([
    ['Weak signal', ({ location }) => location.emitSample({ ...HOME, accuracyM: 80 })],
    ['Weak signal', ({ clock }) => clock.advanceTime(25_000)],
    [
      'Precise location needed',
      ({ location }) => location.emitSample({ ...HOME, accuracyM: 2000 }),
    ],
    ['Location is switched off', ({ location }) => location.emitError('disabled')],
    ['Allow location while using the app', ({ location }) => location.emitError('denied')],
  ])('shows "%s" (case %#)', async (expectedText, changeSignal) => {
    const { platform, clock } = await startWalkAtHome();

    await changeDevice(() => changeSignal(platform));
    await changeDevice(() => clock.advanceTime(1000));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('keeps the screen awake and the watch accurate until it stops', async () => {
    const { platform } = await startWalkAtHome();
    const readDeviceState = () => [
      platform.system.setKeepAwake.mock.lastCall[0],
      platform.location.activeWatch.accuracy,
    ];
    expect(readDeviceState()).toEqual([true, 'high']);

    await pressButton('Stop');

    expect(readDeviceState()).toEqual([false, 'balanced']);
  });

  test('shows the Trip questions with every point after the app was killed', async () => {
    const { platform } = await startWalkAtHome();
    await walkNorth(platform, 900, 600);

    await restartApp(platform);

    expect(await screen.findByText('Recording stopped when you left the app')).toBeOnTheScreen();
    expect(screen.getByText('540 m')).toBeOnTheScreen();
  });

  test('stops and keeps the stored points when the storage is full', async () => {
    const { platform } = await startWalkAtHome();
    await walkNorth(platform, 900, 600);

    platform.keyValueStore.isFull = true;
    await walkNorth(platform, 15, 10);

    expect(await screen.findByText(/your phone couldn’t store more/)).toBeOnTheScreen();
    expect(screen.getByText('540 m')).toBeOnTheScreen();
  });

  test('stops at the maximum point count', async () => {
    const { platform } = await startWalkAtHome();

    await walkNorth(platform, 500, MAX_RECORDED_POINT_COUNT * 10);

    expect(await screen.findByText('Recording reached its maximum length')).toBeOnTheScreen();
  });
});

describe('Trip questions', () => {
  test('previews what is shared and what stays on the phone', async () => {
    await recordWalk();

    const legend = screen
      .getAllByText(/^(Shared|Stays on your phone|\d+ m)$/)
      .map(text => text.props.children);
    expect(legend).toEqual(['Shared', '540\u00A0m', 'Stays on your phone', '360\u00A0m']);
  });

  test('asks for the missing answer', async () => {
    await recordWalk();

    await pressControl('radio', 'School');
    await pressButton('Save trip');

    expect(await screen.findByText('Choose how the trip felt')).toBeOnTheScreen();
  });

  test('uploads a trip without answers', async () => {
    const { server } = await recordWalk();

    await pressButton('Save without answers');

    await waitFor(() => expect(server.tables.traces).toMatchObject([{ tripAnswer: null }]));
  });

  test('keeps half-written answers when the app is killed', async () => {
    const { platform } = await recordWalk();
    await pressControl('radio', 'School');
    await enterText('Note to yourself', 'Busy crossing');

    await restartApp(platform);

    expect(await screen.findByLabelText('Note to yourself')).toHaveDisplayValue('Busy crossing');
    expect(screen.getByRole('radio', { name: 'School' })).toBeChecked();
  });

  test('erases the hidden points on saving', async () => {
    const { platform } = await recordWalk();
    await changeDevice(() => platform.network.setOnline(false));
    expect(readDeviceStorage(platform)).toContain(HIDDEN_LATITUDE);

    await answerTripQuestions();

    expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
    expect(readDeviceStorage(platform)).not.toContain(HIDDEN_LATITUDE);
  });

  test('keeps the full distance and duration in the history after the upload', async () => {
    const { server } = await recordWalk();

    await answerTripQuestions();

    await waitFor(() => expect(server.tables.traces).toHaveLength(1));
    await waitFor(() => expect(screen.queryByText('Sending…')).not.toBeOnTheScreen());
    expect(screen.getByText('Today · 900 m · 10 min')).toBeOnTheScreen();
  });

  test('erases a discarded trip after a confirmation', async () => {
    const { platform } = await recordWalk();

    await pressButton('Close');
    await pressButton('Discard');

    expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
    expect(readDeviceStorage(platform)).not.toContain(HIDDEN_LATITUDE);
  });

  test('keeps a trip inside a zone on the phone, with an explanation', async () => {
    const { platform } = await recordWalk(300);

    await answerTripQuestions();
    await pressButton(/^Walk to school/);

    expect(await screen.findByText(/^Your privacy zones cover this whole trip/)).toBeOnTheScreen();
    expect(platform.network.listRequests('POST', '/traces')).toEqual([]);
  });
});
