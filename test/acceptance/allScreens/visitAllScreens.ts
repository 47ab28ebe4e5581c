import { MINUTE_MS, SECOND_MS } from '@nabura/domain/time';
import { screen, waitFor } from '@testing-library/react-native';

import { createTranslator } from '../../../mobile/src/i18n/translations';
import { buildSegment } from '../../factories/traces';
import { readMailedCode } from '../../factories/users';
import { changeDevice, launchApp } from '../../support/app';
import { startEnvironment } from '../../support/environment';
import { enterText, pressButton, pressControl } from '../../support/interactions';
import { createPopulatedProject } from './fixture';
import { USER_EMAIL, USER_TEXT } from './frenchVocabulary';
import { listFocusedScreens, openRoute, waitForQueries } from './navigation';
import { listRouteTargets } from './routes';

const { t } = createTranslator('fr');

/** Returns the loaded screen's route name and tree, and the routes that its navigators register. */
async function captureScreen() {
  await waitForQueries();
  await waitFor(() => expect(screen.queryAllByLabelText(t('loading'))).toHaveLength(0));
  const focusedScreens = listFocusedScreens();

  return {
    routeName: focusedScreens.at(-1).route.name,
    focusedRouteNames: focusedScreens.map(({ route }) => route.name),
    registeredRouteNames: focusedScreens.flatMap(
      ({ navigation }) => navigation.getState().routeNames,
    ),
    tree: screen.toJSON(),
  };
}

async function selectFrenchAndDark() {
  await pressControl('radio', 'Dark');
  await pressButton('Language');
  await pressControl('radio', 'Français');
  await screen.findByRole('heading', { name: t('settings:title') });
}

async function visitRoutes(routeTargets) {
  const captures = [];

  for (const [name, params] of routeTargets) {
    await openRoute(name, params);
    captures.push(await captureScreen());
  }
  return captures;
}

async function visitOutboxScreens(platform, contributionId) {
  platform.network.interceptRequests(({ method, path }) =>
    method === 'POST' && path.endsWith('/comments') ? 400 : undefined,
  );
  await openRoute('ContributionDetail', { contributionId });
  await enterText(t('contributions:comments.add'), USER_TEXT);
  await pressButton(t('actions.send'));

  await openRoute('Outbox');
  await screen.findByText(t('delivery.failed'));
  const outboxCapture = await captureScreen();

  await pressButton(t('actions.more'));
  await pressButton(t('actions.edit'));
  return [outboxCapture, await captureScreen()];
}

async function visitRecordingScreens({ clock, location }) {
  await openRoute('Tabs', { screen: 'Traces' });
  await pressButton(t('traces:start.walk'));
  await pressButton(t('traces:start.offerSkip'));
  await screen.findByText(t('traces:recording.banner'));

  for (const { lat, lng } of buildSegment()) {
    await changeDevice(() => {
      clock.advanceTime(15 * SECOND_MS);
      location.emitSample({ lat, lng });
    });
  }
  const recordingCapture = await captureScreen();

  await pressButton(t('traces:recording.stop'));
  await screen.findByText(t('traces:questions.title'));
  const questionsCapture = await captureScreen();

  await pressButton(t('traces:questions.skip'));
  await waitFor(() =>
    expect(screen.queryByText(t('traces:questions.title'))).not.toBeOnTheScreen(),
  );
  return [recordingCapture, questionsCapture];
}

async function visitOnboardingScreens(server) {
  const email = `ipsum.${USER_EMAIL}`;
  const captures = [];

  await openRoute('Preferences');
  await pressButton(t('settings:signOut.label'));
  await pressButton(t('settings:signOut.label'));
  await changeDevice(() => server.clock.advanceTime(MINUTE_MS));

  await enterText(t('onboarding:welcome.email'), email);
  captures.push(await captureScreen());

  await pressButton(t('onboarding:welcome.sendCode'));
  await screen.findByText(t('onboarding:code.title'));
  captures.push(await captureScreen());

  await enterText(t('onboarding:code.label'), readMailedCode(server, email));
  await enterText(t('onboarding:profile.name'), USER_TEXT);
  captures.push(await captureScreen());

  await pressControl('checkbox', t('onboarding:profile.acceptTerms'));
  await pressButton(t('actions.continue'));
  await screen.findByText(t('onboarding:location.title'));
  captures.push(await captureScreen());

  return captures;
}

/** Selects French and the dark theme in Settings, and returns a capture of each screen. */
export async function visitAllScreens() {
  const { server, platform } = await startEnvironment();
  const fixture = await createPopulatedProject(server);
  await launchApp(platform, { account: fixture.organiser, url: 'nabura://settings' });
  await selectFrenchAndDark();

  return [
    ...(await visitRoutes(listRouteTargets(fixture))),
    ...(await visitOutboxScreens(platform, fixture.contributionId)),
    ...(await visitRecordingScreens(platform)),
    ...(await visitOnboardingScreens(server)),
  ];
}
