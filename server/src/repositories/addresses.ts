import { REVERSE_GEOCODING_RADIUS_M } from '@nabura/domain/addresses';
import type { Position } from '@nabura/domain/geometry';

import type { Database } from '../database/database';

export interface Address extends Position {
  label: string;
}

/** Returns the SQL expression for the nearest address, which is null when none is in range. */
export function selectNearestAddress(latParameter: string, lngParameter: string): string {
  return `(
    SELECT label
    FROM (
      SELECT label, location <-> ST_Point(${lngParameter}, ${latParameter})::geography AS distance_m
      FROM addresses ORDER BY distance_m LIMIT 1
    ) AS nearest
    WHERE distance_m <= ${REVERSE_GEOCODING_RADIUS_M}
  )`;
}

export function createAddressRepository(database: Database) {
  return {
    async findNearest({ lat, lng }: Position): Promise<string | null> {
      const row = await database.queryRow<{ label: string | null }>(
        `SELECT ${selectNearestAddress('$1', '$2')} AS label`,
        [lat, lng],
      );
      return row?.label ?? null;
    },

    /** Returns how many of `addresses` were not stored yet. */
    insertAll(addresses: Address[]): Promise<number> {
      return database.execute(
        `INSERT INTO addresses (lat, lng, label)
         SELECT * FROM json_to_recordset($1) AS (lat float, lng float, label text)
         ON CONFLICT DO NOTHING`,
        [JSON.stringify(addresses)],
      );
    },
  };
}
