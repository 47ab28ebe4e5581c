import { EVENTS } from '../../seed/activities';
import { PROJECTS } from '../../seed/projects';
import { getSeedId } from '../../seed/seedIds';
import { TOAST_DURATION_MS } from '../scenario';
import type { Scenario } from '../scenario';

function getEventLink({ title }: { title: string }): string {
  return `nabura://event/${getSeedId(title)}`;
}

export const scenarios: Scenario[] = [
  {
    name: 'Event lists',
    login: 'resident',
    run: async ({ t, capture, openLink, scrollToText, tapControl }) => {
      await scrollToText(EVENTS.breakfast.title);
      await capture('Event in the Feed');
      await openLink('nabura://events');
      await capture('Events');
      await tapControl(t('events:filters.own'));
      await capture('Events, my plans');
      await tapControl(t('events:filters.past'));
      await capture('Events, past');
    },
  },
  {
    name: 'Event list states',
    login: 'resident',
    run: async ({
      t,
      capture,
      failRequests,
      holdRequests,
      openLink,
      stubEmptyList,
      tapControl,
    }) => {
      await stubEmptyList('/events');
      await openLink('nabura://events');
      await capture('Events, empty');

      await failRequests('/me/events');
      await tapControl(t('events:filters.own'));
      await capture('Events, error');

      await holdRequests('/me/events');
      await tapControl(t('events:filters.past'));
      await capture('Events, loading');
    },
  },
  {
    name: 'Event detail',
    login: 'resident',
    run: async ({
      t,
      advanceClock,
      capture,
      failRequests,
      openLink,
      scrollToText,
      setDeviceState,
      tapControl,
    }) => {
      await openLink(getEventLink(EVENTS.breakfast));
      await capture('Event');

      await failRequests('/events/*/rsvp', 'event_closed');
      await tapControl(t('events:rsvp.going'));
      await scrollToText(t('events:attendees.title'));
      await capture('Event, RSVP refused');
      await advanceClock(TOAST_DURATION_MS);

      await openLink(getEventLink(EVENTS.planting));
      await scrollToText(t('person.you'));
      await setDeviceState({ isOnline: false });
      await scrollToText(t('events:attendees.title'));
      await capture('Event, going, offline');

      await setDeviceState({ isOnline: true });
      await tapControl(t('actions.seeAll'));
      await capture('Attendees');
    },
  },
  {
    name: 'Event detail states',
    login: 'resident',
    run: async ({ capture, openLink }) => {
      await openLink(getEventLink(EVENTS.designEvening));
      await capture('Event, no attendees');
      await openLink(getEventLink(EVENTS.millTour));
      await capture('Event, cancelled');
      await openLink(getEventLink(EVENTS.kickOff));
      await capture('Event, over');
      await openLink(getEventLink({ title: 'Unknown' }));
      await capture('Event, no longer available');
    },
  },
  {
    name: 'Edit an event',
    login: 'organiser',
    run: async ({ t, capture, openLink, tapControl }) => {
      await openLink(getEventLink(EVENTS.breakfast));
      await tapControl(t('actions.more'));
      await capture('Event, organiser’s menu');
      await tapControl(t('events:cancel.action'));
      await capture('Cancel an event');

      await tapControl(t('events:cancel.keep'));
      await tapControl(t('actions.more'));
      await tapControl(t('events:form.editTitle'));
      await capture('Edit event');
    },
  },
  {
    name: 'Create an event',
    login: 'organiser',
    run: async ({ t, capture, openLink, tapControl }) => {
      await openLink(`nabura://events?projectId=${PROJECTS.molenbuurt.id}`);
      await capture('Events of a project');
      await tapControl(t('events:form.createTitle'));
      await capture('New event');
      await tapControl(t('events:form.publish'));
      await capture('New event, incomplete');
    },
  },
];
