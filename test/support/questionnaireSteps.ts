import { screen, waitFor } from '@testing-library/react-native';

import { createQuestionnaire, createSurvey } from '../factories/questionnaires';
import { launchApp } from './app';
import { startEnvironment } from './environment';
import { pressButton, pressControl } from './interactions';

/** Starts an environment with a questionnaire. `url` is the link that opens it. */
export async function setUpQuestionnaire(overrides = {}) {
  const environment = await startEnvironment();
  const createFixture = overrides.isSurvey ? createSurvey : createQuestionnaire;
  const fixture = await createFixture(environment.server, overrides);
  return { ...environment, ...fixture, url: `nabura://questionnaire/${fixture.questionnaire.id}` };
}

/** Launches the app on a new questionnaire, for the fixture's account named `viewer`. */
export async function launchOnQuestionnaire(viewer, overrides = {}, settings = {}) {
  const context = await setUpQuestionnaire(overrides);
  await launchApp(context.platform, { account: context[viewer], url: context.url, ...settings });
  await screen.findByText(context.questionnaire.title);
  return context;
}

/** Goes from the first page of the default survey to its review page. */
export async function answerSurvey(option) {
  await pressButton('Next');
  await pressControl('radio', option);
  await pressButton('Review');
}

export async function waitForResponses(server, expectedCount) {
  await waitFor(() => expect(server.tables.responses).toHaveLength(expectedCount));
  return server.tables.responses;
}
