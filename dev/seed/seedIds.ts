import { v5 as createNameBasedUuid } from 'uuid';

const SEED_NAMESPACE = '6f1d3c52-8a47-4b0e-9c35-2d7e5b91a604';

/** Returns the same UUID for the same `name`, so that a scenario can link to a seeded item. */
export function getSeedId(name: string): string {
  return createNameBasedUuid(name, SEED_NAMESPACE);
}
