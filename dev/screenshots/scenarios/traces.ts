import { LANDMARKS } from '../../neighbourhood/landmarks';
import { getStreetPosition } from '../../neighbourhood/streets';
import { getSeedId } from '../../seed/seedIds';
import { TOAST_DURATION_MS } from '../scenario';
import type { Scenario, ScenarioContext } from '../scenario';

async function startWalkWithZone({ t, openLink, tapControl }: ScenarioContext) {
  await openLink('nabura://traces');
  await tapControl(t('traces:start.walk'));
  await tapControl(t('traces:zones.add'));
  await tapControl(t('traces:zones.saveAndStart'));
}

async function answerTripQuestions({ t, tapControl }: ScenarioContext) {
  await tapControl(t('traces:purposes.leisure'));
  await tapControl(t('traces:feelings.5'));
}

// The scenarios that add a zone sign in as the surveyor, who has no seeded trace to trim.
export const scenarios: Scenario[] = [
  {
    name: 'History and detail',
    login: 'resident',
    run: async ({ t, capture, openLink, scrollToText, tapControl }) => {
      await openLink('nabura://traces');
      await capture('Traces');
      await scrollToText(t('traces:titles.cycle.errand'));
      await capture('History');
      await openLink(`nabura://trace/${getSeedId('Trip 0')}`);
      await capture('Trace detail');
      await tapControl(t('actions.more'));
      await capture('Trace menu');
      await tapControl(t('traces:detail.delete'));
      await capture('Delete trace');
    },
  },
  {
    name: 'Recording',
    login: 'surveyor',
    run: async context => {
      const { t, capture, failRequests, playRoute, scrollToText, setDeviceState, tapControl } =
        context;
      await startWalkWithZone(context);
      await playRoute(getStreetPosition('Parklaan', -0.5), 'walk');
      await capture('Recording');
      await playRoute(LANDMARKS.park, 'walk');
      await tapControl(t('traces:recording.stop'));
      await capture('Trip questions');
      await tapControl(t('traces:questions.save'));
      await scrollToText(t('traces:questions.skip'));
      await capture('Trip questions, unanswered');
      await answerTripQuestions(context);
      await capture('Trip questions, answered');

      await setDeviceState({ isOnline: false });
      await tapControl(t('traces:questions.save'));
      await context.advanceClock(TOAST_DURATION_MS);
      await scrollToText(t('delivery.pending'));
      await capture('Traces, offline');
      await failRequests('/traces', 'invalid_input');
      await tapControl(t('traces:titles.walk.leisure'));
      await capture('Trace detail, unsent');
      await setDeviceState({ isOnline: true });
      await capture('Trace detail, failed');
    },
  },
  {
    name: 'Trip inside a zone',
    login: 'surveyor',
    run: async context => {
      const { t, capture, launchApp, openLink, playRoute, scrollToText, tapControl } = context;
      await startWalkWithZone(context);
      await playRoute(getStreetPosition('Korenstraat', 0), 'walk');
      await launchApp();
      await capture('Trip questions, after a restart');
      await tapControl(t('traces:questions.skip'));
      await context.advanceClock(TOAST_DURATION_MS);
      await openLink('nabura://traces');
      await scrollToText(t('traces:sharing.deviceOnly'));
      await capture('History, trip on the phone only');
      await tapControl(t('traces:history.today'));
      await capture('Trace detail, on the phone only');
    },
  },
  {
    name: 'Trip without a zone',
    login: 'surveyor',
    run: async ({ t, capture, openLink, playRoute, setDeviceState, tapControl, waitForText }) => {
      await openLink('nabura://traces');
      await tapControl(t('traces:start.cycle'));
      await tapControl(t('traces:start.offerSkip'));
      await waitForText(t('traces:recording.cycle'));
      await playRoute(LANDMARKS.lock, 'cycle');
      await setDeviceState({ isInForeground: false });
      await setDeviceState({ isInForeground: true });
      await capture('Trip questions, no zone');
      await tapControl(t('actions.close'));
      await capture('Discard trip');
    },
  },
  {
    name: 'Signal states',
    login: 'surveyor',
    run: async ({ t, capture, openLink, setDeviceState, tapControl }) => {
      await openLink('nabura://traces');
      await capture('Traces, empty');
      await setDeviceState({ locationSignal: 'searching' });
      await tapControl(t('traces:start.cycle'));
      await capture('Zone offer');
      await tapControl(t('traces:start.offerSkip'));
      await capture('Recording, searching');
      await setDeviceState({ locationSignal: 'good' });

      for (const locationSignal of ['weak', 'approximate', 'disabled'] as const) {
        await setDeviceState({ locationSignal });
        await capture(`Recording, ${locationSignal}`);
      }
      await tapControl(t('traces:recording.stop'));
      await capture('Trip too short');
    },
  },
  {
    name: 'Loading, error and no permission',
    login: 'resident',
    deviceState: { locationPermission: 'blocked' },
    run: async ({ t, capture, failRequests, holdRequests, launchApp, openLink, scrollToText }) => {
      await holdRequests('/traces');
      await openLink('nabura://traces');
      await capture('Traces, no permission and loading');
      await failRequests('/traces');
      await launchApp();
      await openLink('nabura://traces');
      await scrollToText(t('loadError.title'));
      await capture('Traces, error');
      await openLink(`nabura://trace/${getSeedId('Unknown trip')}`);
      await capture('Trace detail, unavailable');
    },
  },
];
