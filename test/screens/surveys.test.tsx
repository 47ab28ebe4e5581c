import { screen, waitFor } from '@testing-library/react-native';

import { PROJECT_CENTER } from '../factories/projects';
import { createResponse } from '../factories/questionnaires';
import { changeDevice, launchApp, restartApp } from '../support/app';
import { fireMapEvent, getMapSource, pressButton, pressControl } from '../support/interactions';
import {
  answerSurvey,
  launchOnQuestionnaire,
  setUpQuestionnaire,
  waitForResponses,
} from '../support/questionnaireSteps';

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

test('a survey that was never opened is available offline in its project', async () => {
  const { platform, project, surveyor, questionnaire } = await setUpQuestionnaire({
    isSurvey: true,
  });
  await launchApp(platform, { account: surveyor });
  await waitFor(async () => {
    const storedKeys = String(await platform.keyValueStore.getAllKeys());
    expect(storedKeys).toContain('listJoinedQuestionnaires');
    expect(storedKeys).toContain('listJoinedProjects');
  });

  await changeDevice(() => platform.network.setOnline(false));
  await restartApp(platform, { url: `nabura://project/${project.id}` });
  await pressButton(new RegExp(questionnaire.title));
  await screen.findByText('Ready for the field');
  await startResponse();
  await finishResponse('Bomen');

  expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
});

test('a rough position shows its accuracy with a warning', async () => {
  const { platform } = await launchAsSurveyor();
  platform.location.position = { ...PROJECT_CENTER, accuracyM: 64.2 };

  await pressButton('New response');

  expect(await screen.findByText('Accurate to 65 m')).toBeOnTheScreen();
  expect(screen.getByText(/^This position is rough/)).toBeOnTheScreen();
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
