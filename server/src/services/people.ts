import { extractPosition } from '@nabura/domain/geometry';
import type { Page } from '@nabura/domain/pagination';
import type { NearbyPeopleQuery, PersonProfile } from '@nabura/domain/people';
import { idSchema } from '@nabura/domain/primitives';
import { displayNameSchema } from '@nabura/domain/users';
import type { Person } from '@nabura/domain/users';
import { z } from 'zod';

import type { Dependencies } from '../dependencies';
import { createPage, decodeCursor } from '../pagination';
import { assertFound } from './assertions';

const nameCursorSchema = z.object({ displayName: displayNameSchema, id: idSchema });

export async function listNearbyPeople(
  { repositories }: Dependencies,
  userId: string,
  query: NearbyPeopleQuery,
): Promise<Page<Person>> {
  const position = extractPosition(query);
  const cursor = decodeCursor(nameCursorSchema, query.cursor);

  const people = position ? await repositories.people.listNearby(userId, position, cursor) : [];
  return createPage(people, ({ displayName, id }) => ({ displayName, id }));
}

export async function getPersonProfile(
  { repositories }: Dependencies,
  userId: string,
  personId: string,
): Promise<PersonProfile> {
  const profile = await repositories.people.findProfile(personId, userId);
  assertFound(profile, 'User');
  return profile;
}
