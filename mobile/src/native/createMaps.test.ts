import { createMaps } from './createMaps';
import { SchematicMapView } from './schematicMap/SchematicMapView';

jest.mock('@rnmapbox/maps', () => require('../../../test/native/fakes/mapbox'));
jest.mock('@react-native-async-storage/async-storage', () => ({}));

afterEach(() => jest.restoreAllMocks());

test('a debug build without a token uses the schematic map', () => {
  expect(createMaps(undefined).MapView).toBe(SchematicMapView);
});

test('a release build without a token names the missing variable', () => {
  jest.replaceProperty(globalThis, '__DEV__', false);

  expect(() => createMaps(undefined)).toThrow('NABURA_MAPBOX_TOKEN');
});
