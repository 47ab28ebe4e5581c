import { z } from 'zod';

import { listAreaNames } from './areaNames';
import { closeRing, isRingClosed } from './edges';
import type { Vertex } from './edges';
import { boundingBoxSchema } from './geometry';
import { createZone, getZoneBoundingBox } from './zones';
import type { Zone } from './zones';

export const BOUNDARY_FILE_MAX_MEGABYTES = 20;

/** WGS 84, and ETRS89 and RGF93, which differ from it by less than 1 m. */
const SUPPORTED_CRS_PATTERN = /(CRS:?84h?|WGS ?84|\b(4326|4979|4258|4171))$/i;

/** The zone has not passed `zoneSchema` yet, so that the editor can show and repair it. */
export interface BoundaryArea {
  name: string | null;
  zone: Zone;
}

export interface BoundaryFileFailure {
  error: 'notGeoJson' | 'invalidValue' | 'notWgs84' | 'noAreas';
  /** For `invalidValue`, the dotted path of the value. */
  path?: string;
}

const verticesSchema = z.array(z.tuple([z.number(), z.number()], z.unknown()));

const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal(['Point', 'MultiPoint']) }),
  z.object({ type: z.literal('LineString'), coordinates: verticesSchema }),
  z.object({
    type: z.literal(['MultiLineString', 'Polygon']),
    coordinates: verticesSchema.array(),
  }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: verticesSchema.array().array() }),
]);

const geometryOrCollectionSchema = z.discriminatedUnion('type', [
  geometrySchema,
  z.object({ type: z.literal('GeometryCollection'), geometries: z.array(geometrySchema) }),
]);
type Geometry = z.infer<typeof geometryOrCollectionSchema>;

const featureSchema = z.object({
  type: z.literal('Feature'),
  geometry: geometryOrCollectionSchema.nullish(),
  properties: z.record(z.string(), z.unknown()).catch({}),
});
type Feature = z.infer<typeof featureSchema>;

const geoJsonSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('FeatureCollection'), features: z.array(featureSchema) }),
  featureSchema,
  geometryOrCollectionSchema,
]);

const crsMemberSchema = z.object({ crs: z.object({ properties: z.object({ name: z.string() }) }) });

function parseJson(text: string): unknown {
  try {
    // `trim` also removes a byte order mark.
    return JSON.parse(text.trim());
  } catch {
    return null;
  }
}

function listFeatures(geoJson: z.infer<typeof geoJsonSchema>): Feature[] {
  switch (geoJson.type) {
    case 'FeatureCollection':
      return geoJson.features;
    case 'Feature':
      return [geoJson];
    default:
      return [{ type: 'Feature', geometry: geoJson, properties: {} }];
  }
}

function dropAltitudes(vertices: z.infer<typeof verticesSchema>): Vertex[] {
  return vertices.map(([lng, lat]) => [lng, lat]);
}

/** A line that ends where it starts counts as the outline of a polygon. */
function listPolygons(geometry: Geometry | null | undefined): Vertex[][][] {
  switch (geometry?.type) {
    case 'Polygon':
      return [geometry.coordinates.map(dropAltitudes)];
    case 'MultiPolygon':
      return geometry.coordinates.map(rings => rings.map(dropAltitudes));
    case 'LineString':
      return listPolygons({ type: 'MultiLineString', coordinates: [geometry.coordinates] });
    case 'MultiLineString':
      return geometry.coordinates
        .map(dropAltitudes)
        .filter(isRingClosed)
        .map(ring => [ring]);
    case 'GeometryCollection':
      return geometry.geometries.flatMap(listPolygons);
    default:
      return [];
  }
}

/** Closes open rings and drops those with fewer than 3 corners. */
function normalizeRings(rings: Vertex[][]): Vertex[][] {
  return rings
    .map(ring => (isRingClosed(ring) ? ring : closeRing(ring)))
    .filter(ring => ring.length >= 4);
}

function listAreas(features: Feature[]): BoundaryArea[] {
  const areaFeatures = features.flatMap(({ geometry, properties }) => {
    const polygons = listPolygons(geometry)
      .map(normalizeRings)
      .filter(rings => rings.length > 0);
    return polygons.length > 0 ? [{ zone: createZone(polygons), properties }] : [];
  });

  const names = listAreaNames(areaFeatures.map(feature => feature.properties));
  return areaFeatures.map(({ zone }, index) => ({ name: names[index] ?? null, zone }));
}

function hasDegreeCoordinates({ zone }: BoundaryArea): boolean {
  return boundingBoxSchema.safeParse(getZoneBoundingBox(zone)).success;
}

/** Returns the areas of a GeoJSON FeatureCollection, Feature or geometry, in file order. */
export function parseBoundaryFile(text: string): { areas: BoundaryArea[] } | BoundaryFileFailure {
  const json = parseJson(text);
  const { data: geoJson, error } = geoJsonSchema.safeParse(json);
  if (error) {
    const path = error.issues[0]?.path ?? [];
    return path.length > 1
      ? { error: 'invalidValue', path: path.join('.') }
      : { error: 'notGeoJson' };
  }

  const areas = listAreas(listFeatures(geoJson));
  if (areas.length === 0) {
    return { error: 'noAreas' };
  }

  const crsName = crsMemberSchema.safeParse(json).data?.crs.properties.name;
  const isSupportedCrs = !crsName || SUPPORTED_CRS_PATTERN.test(crsName);
  return isSupportedCrs && areas.every(hasDegreeCoordinates) ? { areas } : { error: 'notWgs84' };
}
