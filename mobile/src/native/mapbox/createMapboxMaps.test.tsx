import { setCamera } from '@rnmapbox/maps';
import { act, renderAsync, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { View } from 'react-native';

import { createEmitter } from '../../platform/subscriptions';
import { createMapboxMaps } from './createMapboxMaps';

jest.mock('@rnmapbox/maps', () => require('../../../../test/native/fakes/mapbox'));
jest.useFakeTimers();

const CENTER = { lat: 52, lng: 5 };
const PRESS_COORDINATES = { latitude: 52, longitude: 5 };
const SOURCE = {
  id: 'contributions',
  data: { type: 'FeatureCollection', features: [] },
  layers: [
    { id: 'pins', type: 'circle', layout: { 'circle-sort-key': 1 }, paint: { 'circle-radius': 9 } },
    { id: 'counts', type: 'symbol', layout: { 'text-field': ['get', 'point_count'] } },
  ],
};

const getProps = testId => screen.getByTestId(testId).props;
const emitEvent = (testId, name, event) => act(async () => getProps(testId)[name](event));
const advanceTime = durationMs => act(() => jest.advanceTimersByTime(durationMs));

function createPoint(lng, properties = {}) {
  return { type: 'Feature', properties, geometry: { type: 'Point', coordinates: [lng, 52] } };
}

function createMapState(lng, isGestureActive = false) {
  return {
    properties: { center: [lng, 52], zoom: 9, bounds: { sw: [lng - 1, 51], ne: [lng + 1, 53] } },
    gestures: { isGestureActive },
  };
}

async function renderMap(props) {
  const network = createEmitter();
  const store = { getMany: async () => ({}), setItem: async () => {} };
  const { MapView } = createMapboxMaps('pk.token', network, store);

  await renderAsync(
    <MapView
      colorScheme="light"
      backgroundColor="#EEEEEE"
      initialCamera={{ center: CENTER, zoom: 12 }}
      sources={[SOURCE]}
      isInteractive
      {...props}
    />,
  );
  return { network };
}

async function renderLoadedMap(props) {
  await renderMap(props);
  await emitEvent('MapView', 'onDidFinishLoadingStyle');
}

describe('style', () => {
  test('falls back to a plain background when the style fails', async () => {
    await renderMap();

    await emitEvent('MapView', 'onMapLoadingError');

    const { styleURL, styleJSON } = getProps('MapView');
    expect(styleURL).toBeUndefined();
    expect(JSON.parse(styleJSON).layers[0].paint).toEqual({ 'background-color': '#EEEEEE' });
  });

  test('draws only the layers without text after the style times out', async () => {
    await renderMap();

    advanceTime(8000);

    expect(screen.getByTestId('pins')).toBeOnTheScreen();
    expect(screen.queryByTestId('counts')).toBeNull();
  });

  test('keeps a loaded style when a tile fails', async () => {
    await renderLoadedMap();

    await emitEvent('MapView', 'onMapLoadingError');

    expect(getProps('MapView').styleURL).toMatch(/^mapbox:/);
  });

  test('requests the style again when the network returns', async () => {
    const { network } = await renderMap();
    await emitEvent('MapView', 'onMapLoadingError');

    act(() => network.emit(true));

    expect(getProps('MapView').styleURL).toMatch(/^mapbox:/);
  });

  test('merges layout and paint with keys in camel case', async () => {
    await renderMap();

    expect(getProps('pins').style).toEqual({ circleSortKey: 1, circleRadius: 9 });
  });

  test('keeps the logo and attribution above the covered area', async () => {
    await renderMap({ attributionBottomInset: 150 });

    expect(getProps('MapView')).toMatchObject({
      logoPosition: { bottom: 158 },
      attributionPosition: { bottom: 158 },
    });
  });
});

describe('camera', () => {
  test('fits a bounding box with its padding', async () => {
    const padding = { top: 1, right: 2, bottom: 3, left: 4 };

    await renderMap({ initialCamera: { bounds: [4, 51, 6, 53], padding } });

    expect(getProps('Camera').defaultSettings).toEqual({
      bounds: { sw: [4, 51], ne: [6, 53] },
      padding: { paddingTop: 1, paddingRight: 2, paddingBottom: 3, paddingLeft: 4 },
    });
  });

  test('starts the fallback map at the last requested position and zoom', async () => {
    const ref = createRef();
    await renderMap({ ref });
    ref.current.moveCamera({ center: { lat: 48, lng: 2 } }, 0);

    await emitEvent('MapView', 'onMapLoadingError');

    expect(getProps('Camera').defaultSettings).toMatchObject({
      centerCoordinate: [2, 48],
      zoomLevel: 12,
    });
  });

  test('reports only the viewport at which the camera rests', async () => {
    const onViewportChange = jest.fn();
    await renderLoadedMap({ onViewportChange });

    await emitEvent('MapView', 'onCameraChanged', createMapState(4));
    await emitEvent('MapView', 'onCameraChanged', createMapState(5));
    advanceTime(1000);

    expect(onViewportChange.mock.calls).toEqual([
      [{ center: CENTER, zoom: 9, bounds: [4, 51, 6, 53] }],
    ]);
  });

  test('does not repeat the first viewport when the map becomes idle', async () => {
    const onViewportChange = jest.fn();
    await renderMap({ onViewportChange });
    await emitEvent('MapView', 'onCameraChanged', createMapState(5));
    await emitEvent('MapView', 'onDidFinishLoadingStyle');
    advanceTime(1000);
    expect(onViewportChange).toHaveBeenCalledTimes(1);

    await emitEvent('MapView', 'onMapIdle', createMapState(5));
    advanceTime(1000);

    expect(onViewportChange).toHaveBeenCalledTimes(1);
  });

  test('clamps bounds that cross the antimeridian', async () => {
    const onViewportChange = jest.fn();
    await renderLoadedMap({ onViewportChange });

    await emitEvent('MapView', 'onMapIdle', createMapState(179.5));
    advanceTime(1000);

    expect(onViewportChange.mock.lastCall[0].bounds).toEqual([178.5, 51, 180, 53]);
  });

  test('reports the start of a gesture once, and ignores animations', async () => {
    const onGestureStart = jest.fn();
    await renderLoadedMap({ onGestureStart });

    for (const state of [createMapState(3), createMapState(4, true), createMapState(5, true)]) {
      await emitEvent('MapView', 'onCameraChanged', state);
    }

    expect(onGestureStart).toHaveBeenCalledTimes(1);
  });
});

describe('presses', () => {
  test.each(['onPress', 'onLongPress'])('%s receives the position', async name => {
    const listener = jest.fn();
    await renderMap({ [name]: listener });

    await emitEvent('MapView', name, createPoint(5));

    expect(listener).toHaveBeenCalledWith(CENTER);
  });

  test('a source without a listener leaves presses to the map', async () => {
    await renderMap();

    expect(getProps('contributions').onPress).toBeUndefined();
  });

  test('selects the nearest of overlapping pins', async () => {
    const onFeaturePress = jest.fn();
    const features = [createPoint(5.002), createPoint(5.001)];
    await renderMap({ sources: [{ ...SOURCE, onFeaturePress }] });

    await emitEvent('contributions', 'onPress', { features, coordinates: PRESS_COORDINATES });

    expect(onFeaturePress).toHaveBeenCalledWith(features[1]);
  });

  test('zooms into a cluster instead of selecting it', async () => {
    const onFeaturePress = jest.fn();
    const features = [createPoint(5.1, { cluster_id: 7, point_count: 3 })];
    await renderMap({
      sources: [{ ...SOURCE, cluster: { radius: 40, maxZoom: 16 }, onFeaturePress }],
    });

    await emitEvent('contributions', 'onPress', { features, coordinates: PRESS_COORDINATES });

    expect(setCamera.mock.lastCall[0]).toMatchObject({
      centerCoordinate: [5.1, 52],
      zoomLevel: 14,
    });
    expect(onFeaturePress).not.toHaveBeenCalled();
  });
});

describe('markers', () => {
  const MARKER = { id: 'marker', position: CENTER, content: <View /> };

  test('are not mounted before the layers that they must cover', async () => {
    await renderMap({ markers: [MARKER] });

    expect(screen.queryByTestId('marker')).toBeNull();
  });

  test('report the position at which a drag ends', async () => {
    const onDragEnd = jest.fn();
    await renderLoadedMap({ markers: [{ ...MARKER, onDragEnd }] });

    await emitEvent('marker', 'onDragEnd', createPoint(6));

    expect(getProps('marker').draggable).toBe(true);
    expect(onDragEnd).toHaveBeenCalledWith({ lat: 52, lng: 6 });
  });
});
