import type { Platform } from '../platform/platform';
import type { Unsubscribe } from '../platform/subscriptions';
import type { CollectionDefinition, RecordStorage } from './recordStorage';

const LINK_COLLECTION: CollectionDefinition<string> = { name: 'links', isKeptAfterSignOut: true };
const PENDING_LINK_ID = 'pending';

export type LinkQueue = Awaited<ReturnType<typeof openLinkQueue>>;

/** Receives links and notification taps, and stores the latest until the user is signed in. */
export async function openLinkQueue(platform: Platform, deviceStorage: RecordStorage) {
  const { crashReporter, links, notifications } = platform;
  const collection = deviceStorage.getCollection(LINK_COLLECTION);
  let openLink: ((url: string) => void) | null = null;

  function receiveLink(url: string) {
    if (openLink) {
      openLink(url);
    } else {
      collection.putRecord(PENDING_LINK_ID, url).catch(crashReporter.recordError);
    }
  }

  const initialUrl = (await links.getInitialUrl()) ?? (await notifications.getInitialUrl());
  if (initialUrl) {
    receiveLink(initialUrl);
  }
  const subscriptions = [links.subscribe(receiveLink), notifications.subscribeToTaps(receiveLink)];

  return {
    getPendingUrl: () => collection.getRecord(PENDING_LINK_ID) ?? null,

    /** Sends further links to `listener`, whose caller has already read `getPendingUrl`. */
    consumeLinks(listener: (url: string) => void): Unsubscribe {
      collection.removeRecord(PENDING_LINK_ID).catch(crashReporter.recordError);
      openLink = listener;
      return () => {
        openLink = null;
      };
    },

    close: () => subscriptions.forEach(unsubscribe => unsubscribe()),
  };
}
