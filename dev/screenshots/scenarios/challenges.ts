import { CHALLENGES, EVENTS } from '../../seed/activities';
import { PROJECTS } from '../../seed/projects';
import { getSeedId } from '../../seed/seedIds';
import type { Scenario } from '../scenario';

function getChallengeLink({ title }: { title: string }): string {
  return `nabura://challenge/${getSeedId(title)}`;
}

export const scenarios: Scenario[] = [
  {
    name: 'Challenges',
    login: 'resident',
    run: async ({ capture, openLink }) => {
      await openLink('nabura://challenges');
      await capture('My challenges');
      await openLink(getChallengeLink(CHALLENGES.distance));
      await capture('Challenge, not joined');
      await openLink(getChallengeLink(CHALLENGES.places));
      await capture('Challenge, joined');
      await openLink(getChallengeLink(CHALLENGES.firstContributions));
      await capture('Challenge, completed');
    },
  },
  {
    name: 'Challenge states',
    login: 'surveyor',
    run: async ({ capture, holdRequests, openLink }) => {
      await openLink('nabura://challenges');
      await capture('My challenges, empty');
      await holdRequests('/challenges/*');
      await openLink(getChallengeLink(CHALLENGES.places));
      await capture('Challenge, loading');
    },
  },
  {
    name: 'Delete a challenge',
    login: 'organiser',
    run: async ({ t, capture, openLink, tapControl }) => {
      await openLink(getChallengeLink(CHALLENGES.places));
      await tapControl(t('actions.more'));
      await capture('Challenge, organiser’s menu');
      await tapControl(t('challenges:delete.action'));
      await capture('Delete a challenge');
    },
  },
  {
    name: 'Create a challenge',
    login: 'organiser',
    run: async ({ t, capture, fillField, openLink, scrollToText, setDeviceState, tapControl }) => {
      await openLink(`nabura://project/${PROJECTS.molenbuurt.id}`);
      await scrollToText(EVENTS.planting.title);
      await capture('Challenges and events of a project');

      await openLink(`nabura://challenges?projectId=${PROJECTS.molenbuurt.id}`);
      await tapControl(t('challenges:form.createTitle'));
      await capture('New challenge');

      await fillField(t('challenges:form.target'), '2,5');
      await tapControl(t('events:form.publish'));
      await capture('New challenge, incomplete');

      await fillField(t('events:form.title'), 'Ten ideas for spring');
      await fillField(t('challenges:form.target'), '10');
      await setDeviceState({ isOnline: false });
      await tapControl(t('events:form.publish'));
      await capture('Challenge, waiting to send');
    },
  },
];
