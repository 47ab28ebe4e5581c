import { QUESTIONNAIRES } from '../../seed/questionnaires';
import type { Scenario } from '../scenario';

const { square, market, buildings } = QUESTIONNAIRES;

export const scenarios: Scenario[] = [
  {
    name: 'New questionnaire',
    login: 'organiser',
    run: async ({ t, capture, fillField, openLink, scrollToText, tapControl }) => {
      const fillOption = (number: number, text: string) =>
        fillField(t('questionnaires:builder.option', { number }), text);

      await openLink(`nabura://project/${buildings.projectId}/new-questionnaire`);
      await capture('Empty');
      await fillField(t('questionnaires:builder.title'), 'Street lighting');
      await tapControl(t('questionnaires:builder.addQuestion'));
      await capture('Question kinds');
      await tapControl(t('questionnaires:kinds.single.label'));
      await fillField(t('questionnaires:builder.prompt'), 'Does the lamp work?');
      await tapControl(t('questionnaires:builder.addOption'));
      await fillOption(1, 'Yes');
      await fillOption(2, 'Yes');
      await tapControl(t('actions.save'));
      await capture('Errors');
      await fillOption(2, 'It flickers');
      await fillOption(3, 'No');
      await scrollToText(t('questionnaires:builder.addOption'));
      await capture('Choice question');
      await tapControl(t('questionnaires:builder.addQuestion'));
      await tapControl(t('questionnaires:kinds.scale.label'));
      await fillField(t('questionnaires:builder.prompt'), 'How bright is the pavement?');
      await fillField(t('questionnaires:builder.minLabel'), 'Dark');
      await capture('Scale question');
      await tapControl(t('questionnaires:builder.hasClosingTime'));
      await tapControl(t('questionnaires:builder.surveyMode'));
      await capture('Settings');
      await tapControl(t('questionnaires:form.preview'));
      await tapControl(t('common:actions.next'));
      await capture('Preview');
    },
  },
  {
    name: 'Edit a questionnaire',
    login: 'organiser',
    run: async ({
      t,
      capture,
      openLink,
      scrollToText,
      setDeviceState,
      tapControl,
      waitForText,
    }) => {
      await openLink(`nabura://questionnaire/${market.id}`);
      await tapControl(t('actions.more'));
      await capture('Menu');
      await tapControl(t('actions.edit'));
      await capture('Edit');
      await openLink(`nabura://questionnaire/${square.id}`);
      await tapControl(t('actions.more'));
      await tapControl(t('actions.edit'));
      await capture('Locked');

      await tapControl(t('actions.close'));
      await setDeviceState({ isOnline: false });
      await tapControl(t('actions.more'));
      await tapControl(t('questionnaires:builder.copy'));
      await tapControl(t('actions.save'));
      await waitForText(t('delivery.queued'));
      await openLink(`nabura://project/${square.projectId}`);
      await scrollToText(t('delivery.pending'));
      await capture('Unsent copy in the project');
    },
  },
];
