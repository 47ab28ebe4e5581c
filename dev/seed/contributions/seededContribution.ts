import type { ContributionType, IdeaTheme } from '@nabura/domain/contributions';
import type { ReviewStatus } from '@nabura/domain/reviews';

import type { StreetName } from '../../neighbourhood/streets';
import type { SceneName } from '../../pictures/scenes';
import type { PersonKey } from '../people';

/** The contribution's id is `getSeedId(title)`, and a comment's id is `getSeedId(body)`. */
export interface SeededContribution {
  type: ContributionType;
  theme?: IdeaTheme;
  title: string;
  description: string;
  author: PersonKey;
  location: [streetName: StreetName, column: number];
  ageDays: number;
  scenes: SceneName[];
  likeCount: number;
  comments?: [author: PersonKey, body: string][];
  reviews?: [reviewStatus: ReviewStatus, reply: string][];
  /** Makes the organiser hide the contribution. */
  moderationReason?: string;
}
