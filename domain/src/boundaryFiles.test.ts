import fc from 'fast-check';

import { parseBoundaryFile } from './boundaryFiles';

const RING = JSON.parse('[[5, 52], [5.01, 52], [5.01, 52.01], [5, 52]]');
const POLYGON = { type: 'Polygon', coordinates: [RING] };
const POINT = { type: 'Point', coordinates: RING[0] };

function buildFeature(geometry, properties = null) {
  return { type: 'Feature', geometry, properties };
}

function buildCollection(...features) {
  return { type: 'FeatureCollection', features };
}

function addCrs(name) {
  return { ...buildCollection(buildFeature(POLYGON)), crs: { type: 'name', properties: { name } } };
}

function mapVertices(convertVertex) {
  return { type: 'Polygon', coordinates: [RING.map(convertVertex)] };
}

function parseContent(content) {
  return parseBoundaryFile(JSON.stringify(content));
}

test.each([
  ['a bare geometry', POLYGON],
  ['a Feature', buildFeature(POLYGON)],
  ['an array as properties', buildFeature(POLYGON, [])],
  ['a GeometryCollection', { type: 'GeometryCollection', geometries: [POINT, POLYGON] }],
  [
    'other features beside it',
    buildCollection(...[POINT, null, POLYGON].map(geometry => buildFeature(geometry))),
  ],
  ['a MultiPolygon of one part', { type: 'MultiPolygon', coordinates: [[RING]] }],
  ['a closed line', { type: 'LineString', coordinates: RING }],
  ['an open ring', { type: 'Polygon', coordinates: [RING.slice(0, -1)] }],
  ['altitudes and measures', mapVertices(vertex => [...vertex, 0, null])],
  ['the crs CRS84', addCrs('urn:ogc:def:crs:OGC:1.3:CRS84')],
  ['the crs ETRS89', addCrs('urn:ogc:def:crs:EPSG::4258')],
])('reads the polygon from a file with %s', (_title, content) => {
  expect(parseContent(content)).toEqual({ areas: [{ name: null, zone: POLYGON }] });
});

test('reads a file with a byte order mark', () => {
  expect(parseBoundaryFile(`\uFEFF${JSON.stringify(POLYGON)}\r\n`)).toEqual(parseContent(POLYGON));
});

test('keeps the parts and holes of a MultiPolygon', () => {
  const zone = { type: 'MultiPolygon', coordinates: [[RING, [...RING].reverse()], [RING]] };

  expect(parseContent(zone).areas[0].zone).toEqual(zone);
});

test.each([
  ['meters without a crs', 'notWgs84', mapVertices(([lng, lat]) => [lng * 27_000, lat * 8_700])],
  ['degrees on another datum', 'notWgs84', addCrs('EPSG:4289')],
  ['only a point', 'noAreas', POINT],
  ['only an open line', 'noAreas', { type: 'LineString', coordinates: [...RING, [6, 53]] }],
  ['no features', 'noAreas', buildCollection()],
  ['TopoJSON', 'notGeoJson', { type: 'Topology', arcs: [] }],
])('reports a file with %s as %s', (_title, error, content) => {
  expect(parseContent(content)).toEqual({ error });
});

test.each(['', '<kml></kml>', '{"type":"Polygon","coor'])('reports %j as notGeoJson', text => {
  expect(parseBoundaryFile(text)).toEqual({ error: 'notGeoJson' });
});

test('reports the path of an invalid value', () => {
  const feature = buildFeature(mapVertices(([lng]) => [lng, null]));

  expect(parseContent(feature)).toEqual({
    error: 'invalidValue',
    path: 'geometry.coordinates.0.0.1',
  });
});

test('does not throw for any coordinates', () => {
  const types = fc.constantFrom('LineString', 'MultiLineString', 'Polygon', 'MultiPolygon');

  fc.assert(
    fc.property(types, fc.array(fc.jsonValue()), (type, coordinates) => {
      expect(() => parseContent({ type, coordinates })).not.toThrow();
    }),
  );
});

test.each([
  ['a name that all areas share', name => ({ gemeentenaam: 'Zeist', buurtnaam: name })],
  ['a code', (name, index) => ({ code: `BU035500${index}`, l_qu: name })],
  ['other text', name => ({ remark: `About ${name}`, NAME: `${name} ` })],
])('names the areas when the properties also hold %s', (_title, buildProperties) => {
  const names = ['Noord', 'Côte 2'];
  const features = names.map(buildProperties).map(properties => buildFeature(POLYGON, properties));

  expect(parseContent(buildCollection(...features)).areas.map(area => area.name)).toEqual(names);
});
