type Properties = Record<string, unknown>;

/** Matches "name" in the app's languages, as in `buurtnaam`, `PGR_NAME` or `nom_quartier`. */
const NAME_KEY_PATTERN = /name|naam|nom|bezeichn|libell|label|title|titel/i;

/** Rejects codes, dates and measurements, which are mostly digits. */
function isNameLike(value: unknown): value is string {
  return typeof value === 'string' && value.replace(/\D/g, '').length * 2 < value.trim().length;
}

/** A property scores for each area that it tells apart, and double when its key says "name". */
function scoreKey(key: string, propertyLists: Properties[]): number {
  const names = new Set(propertyLists.map(properties => properties[key]).filter(isNameLike));
  return names.size * (NAME_KEY_PATTERN.test(key) ? 2 : 1);
}

/** Returns the name of each feature, or null. GeoJSON has no standard property for it. */
export function listAreaNames(propertyLists: Properties[]): (string | null)[] {
  const keys = [...new Set(propertyLists.flatMap(Object.keys))];
  const [bestMatch] = keys
    .map(key => ({ key, score: scoreKey(key, propertyLists) }))
    .sort((first, second) => second.score - first.score);

  return propertyLists.map(properties => {
    const value = bestMatch && properties[bestMatch.key];
    return isNameLike(value) ? value.trim() : null;
  });
}
