import { screen } from '@testing-library/react-native';

import { readAllPages } from '../factories/clients';
import { changeDevice } from '../support/app';
import { pressButton } from '../support/interactions';
import {
  answerSurvey,
  launchOnQuestionnaire,
  waitForResponses,
} from '../support/questionnaireSteps';

test('check 10: a surveyor submits three responses, each with its own location', async () => {
  const { server, platform, organiser, questionnaire, path } = await launchOnQuestionnaire(
    'surveyor',
    { isSurvey: true },
  );
  const positionByOption = {
    Bomen: { lat: 52.091, lng: 5.121 },
    Bankjes: { lat: 52.092, lng: 5.122 },
    Speeltuin: { lat: 52.093, lng: 5.123 },
  };

  await pressButton('New response');
  for (const [option, position] of Object.entries(positionByOption)) {
    await screen.findByText('Accurate to 5 m');
    await changeDevice(() => platform.location.emitSample(position));
    await answerSurvey(option);
    await pressButton('Submit and start next');
  }
  await waitForResponses(server, 3);

  const responses = await readAllPages(organiser.client, `${path}/responses`);
  const entries = responses.map(({ answers, lat, lng }) => [
    answers[questionnaire.questions[0].id],
    { lat, lng },
  ]);
  expect(Object.fromEntries(entries)).toEqual(positionByOption);
});
