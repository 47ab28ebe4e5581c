import { screen, waitFor } from '@testing-library/react-native';

import { PROJECT_CENTER } from '../factories/projects';
import { createResponse } from '../factories/questionnaires';
import { changeDevice, launchApp, restartApp } from '../support/app';
import {
  fireMapEvent,
  getMapSource,
  openTab,
  pressButton,
  pressControl,
} from '../support/interactions';
import {
  answerSurvey,
  launchOnQuestionnaire,
  setUpQuestionnaire,
  waitForResponses,
} from '../support/questionnaireSteps';
import { storePrivacyZone } from '../support/traceSteps';

const NEXT_BUILDING = { lat: 52.091, lng: 5.121 };

function launchAsSurveyor(settings) {
  return launchOnQuestionnaire('surveyor', { isSurvey: true }, settings);
}

async function startResponse() {
  await pressButton('New response');
  await screen.findByText('Accurate to 5 m');
}

async function finishResponse(option) {
  await answerSurvey(option);
  await pressButton('Submit');
}

function countPins(sourceId) {
  return getMapSource(sourceId).data.features.length;
}

/** Opens nothing while online, and restarts offline once `endpointNames` are stored. */
async function launchAndRestartOffline({ platform, surveyor }, endpointNames) {
  await launchApp(platform, { account: surveyor });
  await waitFor(async () => {
    const storedKeys = String(await platform.keyValueStore.getAllKeys());
    endpointNames.forEach(name => expect(storedKeys).toContain(name));
  });

  await changeDevice(() => platform.network.setOnline(false));
  await restartApp(platform);
}

test('a survey that was never opened is available offline in its project', async () => {
  const fixture = await setUpQuestionnaire({ isSurvey: true });
  await launchAndRestartOffline(fixture, ['listJoinedQuestionnaires', 'listJoinedProjects']);

  await openTab('Projects');
  await pressButton(new RegExp(fixture.project.title));
  await pressButton(/Building survey/);
  await screen.findByText('Ready for the field');
  await startResponse();
  await finishResponse('Bomen');

  expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
});

test('a survey that was never opened shows its earlier responses offline', async () => {
  const fixture = await setUpQuestionnaire({ isSurvey: true });
  await createResponse(fixture.surveyor, fixture.questionnaire, ['Bomen']);
  await launchAndRestartOffline(fixture, ['listOwnResponses']);

  await openTab('Me');
  await pressButton(/Building survey/);

  expect(await screen.findByText('Bomen')).toBeOnTheScreen();
});

test('a first fix that arrives after the first answer becomes the position', async () => {
  const { server, platform } = await launchAsSurveyor();
  platform.location.position = null;
  await pressButton('New response');
  await answerSurvey('Bomen');

  await changeDevice(() => platform.location.emitSample(NEXT_BUILDING));
  await pressButton('Submit');

  expect(await waitForResponses(server, 1)).toMatchObject([NEXT_BUILDING]);
});

test('a position inside a privacy zone shows a warning', async () => {
  const { platform, surveyor, url } = await setUpQuestionnaire({ isSurvey: true });
  await storePrivacyZone(platform, surveyor);
  await launchApp(platform, { account: surveyor, url });

  await startResponse();

  expect(screen.getByText(/^This pin is in one of your privacy zones/)).toBeOnTheScreen();
});

test('Unsent names a survey response by its first answer', async () => {
  const { platform } = await launchAsSurveyor();
  await changeDevice(() => platform.network.setOnline(false));
  await startResponse();
  await finishResponse('Bomen');

  await changeDevice(() => platform.links.emitUrl('nabura://unsent'));

  expect(await screen.findByText(/^Bomen\s·\sBuilding survey$/)).toBeOnTheScreen();
});

test('the map switches the location watch to high accuracy', async () => {
  const { platform } = await launchAsSurveyor();

  await pressControl('radio', 'Map');

  expect(platform.location.activeWatch.accuracy).toBe('high');
});

test('a sent response stays on the map when the pins cannot be refetched', async () => {
  const { platform } = await launchAsSurveyor();
  await startResponse();
  platform.network.interceptRequests(({ method }) => (method === 'GET' ? 503 : undefined));
  await finishResponse('Bomen');
  await screen.findByText(/^Sent · /);

  await pressControl('radio', 'Map');

  expect(countPins('responses-brand')).toBe(1);
});

test('a rough position shows its accuracy with a warning', async () => {
  const { platform } = await launchAsSurveyor();
  platform.location.position = { ...PROJECT_CENTER, accuracyM: 64.2 };

  await pressButton('New response');

  expect(await screen.findByText('Accurate to 65 m')).toBeOnTheScreen();
  expect(screen.getByText(/^This position isn’t very accurate/)).toBeOnTheScreen();
});

test('a manual pin is not moved by later samples and has no accuracy', async () => {
  const { server, platform } = await launchAsSurveyor();
  await startResponse();

  await fireMapEvent('press', NEXT_BUILDING);
  await changeDevice(() => platform.location.emitSample(PROJECT_CENTER));
  await finishResponse('Bomen');

  expect(await waitForResponses(server, 1)).toMatchObject([{ ...NEXT_BUILDING, accuracyM: null }]);
});

test('the pin stays at the site when the surveyor walks on after a photo', async () => {
  const { server, platform } = await launchAsSurveyor();
  await startResponse();
  await pressButton('Choose');
  await screen.findByLabelText('Remove photo 1');

  await changeDevice(() => platform.location.emitSample(NEXT_BUILDING));
  await finishResponse('Bomen');

  expect(await waitForResponses(server, 1)).toMatchObject([
    { ...PROJECT_CENTER, accuracyM: 5, photoKeys: [expect.any(String)] },
  ]);
});

test('without the location permission, submitting leads back to the map', async () => {
  await launchAsSurveyor({ locationPermission: 'blocked' });

  await pressButton('New response');
  await finishResponse('Bomen');

  expect(screen.getByText('Place the pin or use your position')).toBeOnTheScreen();
});

test('the list and the map show each response with its upload state', async () => {
  const { platform, surveyor, questionnaire, url } = await setUpQuestionnaire({ isSurvey: true });
  await createResponse(surveyor, questionnaire, ['Bomen']);
  await launchApp(platform, { account: surveyor, url });
  platform.network.interceptRequests(({ method }) => (method === 'POST' ? 413 : undefined));
  await startResponse();
  await finishResponse('Bankjes');
  await screen.findByText('Upload failed – retry');
  await changeDevice(() => platform.network.setOnline(false));
  await startResponse();
  await finishResponse('Speeltuin');

  expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
  expect(screen.getByText(/^Sent · /)).toBeOnTheScreen();
  await pressControl('radio', 'Map');
  expect(['responses-brand', 'responses-warning', 'responses-danger'].map(countPins)).toEqual([
    1, 1, 1,
  ]);
});

test('"Retry all" sends every failed response', async () => {
  const { server, platform } = await launchAsSurveyor();
  platform.network.interceptRequests(({ method }) => (method === 'POST' ? 413 : undefined));
  for (const option of ['Bomen', 'Bankjes']) {
    await startResponse();
    await finishResponse(option);
  }
  await screen.findByText('2 responses couldn’t be sent');

  platform.network.interceptRequests();
  await pressButton('Retry all');

  await waitFor(() => expect(screen.getAllByText(/^Sent · /)).toHaveLength(2));
  expect(server.tables.responses).toHaveLength(2);
});

test('a response whose photo file is missing can be edited and sent', async () => {
  const { server, platform } = await launchAsSurveyor();
  await startResponse();
  await pressButton('Choose');
  await screen.findByLabelText('Remove photo 1');
  platform.photoFiles.storedFiles.clear();
  await finishResponse('Bankjes');
  await screen.findByText('Upload failed – retry');

  await pressButton(/Bankjes/);
  await pressButton('Edit');
  await pressButton('Remove photo 1');
  await finishResponse('Bankjes');

  expect(await waitForResponses(server, 1)).toMatchObject([{ photoKeys: [] }]);
});
