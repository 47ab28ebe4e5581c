import { challenges } from './challenges';
import { common } from './common';
import { contributions } from './contributions';
import { errors } from './errors';
import { events } from './events';
import { feed } from './feed';
import { invites } from './invites';
import { map } from './map';
import { moderation } from './moderation';
import { notifications } from './notifications';
import { onboarding } from './onboarding';
import { outbox } from './outbox';
import { people } from './people';
import { profile } from './profile';
import { projects } from './projects';
import { questionnaires } from './questionnaires';
import { results } from './results';
import { search } from './search';
import { settings } from './settings';
import { traces } from './traces';

export const fr = {
  challenges,
  common,
  contributions,
  errors,
  events,
  feed,
  invites,
  map,
  moderation,
  notifications,
  onboarding,
  outbox,
  people,
  profile,
  projects,
  questionnaires,
  results,
  search,
  settings,
  traces,
};
