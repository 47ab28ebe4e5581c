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

/** Longer than the articles and prepositions that unrelated titles share. */
const FRAGMENT_LENGTH = 5;

function splitWords(text: string): string[] {
  return text.normalize().match(WORD_PATTERN) ?? [];
}

/**
 * Returns each run of `FRAGMENT_LENGTH` characters within a word, so that "tegel" and "stoeptegels"
 * find each other. A title of shorter words gives those words.
 */
function listTitleFragments(title: string): string[] {
  const words = splitWords(title);
  const fragments = words
    .flatMap(word => [...word].map((_character, index, characters) => characters.slice(index)))
    .filter(characters => characters.length >= FRAGMENT_LENGTH)
    .map(characters => characters.slice(0, FRAGMENT_LENGTH).join(''));

  return fragments.length > 0 ? fragments : words;
}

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
  const fragments = listTitleFragments(query.title);
  const items = await repositories.contributionSearch.listSimilar(userId, query, fragments);
  return { items, nextCursor: null };
}

/** Matches the words of `query.q` in any order, and ignores its punctuation. */
export async function searchContributions(
  { repositories }: Dependencies,
  userId: string,
  query: ContributionSearchQuery,
): Promise<Page<ContributionSummary>> {
  const cursor = decodeCursor(timeCursorSchema, query.cursor);
  const words = splitWords(query.q);

  const rows =
    words.length > 0
      ? await repositories.contributionSearch.listMatches(userId, words, cursor)
      : [];
  return createPage(rows, getCreationCursor);
}
