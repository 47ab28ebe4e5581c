import type { UserUpdate } from '@nabura/domain/users';

import { drawAvatar } from '../../pictures/avatars';
import { NEIGHBOUR_KEYS, PEOPLE, PERSON_KEYS } from '../people';
import type { SeedContext } from '../seedContext';

const DISCOVERABLE_PEOPLE = NEIGHBOUR_KEYS.slice(0, 12);

export async function runSeedStep(context: SeedContext): Promise<void> {
  context.setDaysAgo(45);

  await Promise.all(
    PERSON_KEYS.map(async (person, index) => {
      const { displayName, hairStyle } = PEOPLE[person];
      await context.createAccount(person);

      const profile: UserUpdate = {
        displayName,
        avatarKey: hairStyle && (await context.uploadPicture(person, drawAvatar(hairStyle, index))),
        isDiscoverable: DISCOVERABLE_PEOPLE.includes(person),
        hasAcceptedTerms: true,
      };
      await context.sendRequest(person, 'PATCH', '/me', profile);
    }),
  );
}
