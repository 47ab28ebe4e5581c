import type {
  ContributionSearchQuery,
  ContributionSummary,
  SimilarContributionQuery,
} from '@nabura/domain/contributions';
import type { MapQuery } from '@nabura/domain/map';
import type { Page } from '@nabura/domain/pagination';

import type { Dependencies } from '../dependencies';
import { createPage, decodeCursor, getCreationCursor, timeCursorSchema } from '../pagination';

const WORD_PATTERN = /[\p{L}\p{Nd}][\p{L}\p{Nd}\p{M}]*/gu;

export async function listPopularContributions(
  { repositories }: Dependencies,
  userId: string,
  query: MapQuery,
): Promise<Page<ContributionSummary>> {
  const items = await repositories.contributionSearch.listPopular(userId, query);
  return { items, nextCursor: null };
}

export async function listSimilarContributions(
  { repositories }: Dependencies,
  userId: string,
  query: SimilarContributionQuery,
): Promise<Page<ContributionSummary>> {
  const items = await repositories.contributionSearch.listSimilar(userId, query);
  return { items, nextCursor: null };
}

/** Matches the words of `query.q` in any order, and ignores its punctuation. */
export async function searchContributions(
  { repositories }: Dependencies,
  userId: string,
  query: ContributionSearchQuery,
): Promise<Page<ContributionSummary>> {
  const cursor = decodeCursor(timeCursorSchema, query.cursor);
  const words = query.q.normalize().match(WORD_PATTERN);

  const rows = words
    ? await repositories.contributionSearch.listMatches(userId, words, cursor)
    : [];
  return createPage(rows, getCreationCursor);
}
