import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Circle, Path } from 'react-native-svg';

import { SchematicMapView } from './SchematicMapView';

// At zoom 0 the world is 512 points wide, so 64 points are 45 degrees of longitude.
const POSITION_64_POINTS_EAST = { lat: expect.closeTo(0), lng: expect.closeTo(45) };
const PIN = {
  type: 'Feature',
  properties: { type: 'idea' },
  geometry: { type: 'Point', coordinates: [0, 0] },
};

function createSource(feature, layers, onFeaturePress) {
  return { id: 'source', data: { features: [feature] }, layers, onFeaturePress };
}

async function renderMap(props) {
  const camera = { center: { lat: 0, lng: 0 }, zoom: 0 };
  render(
    <SchematicMapView
      accessibilityLabel="Map"
      initialCamera={camera}
      sources={[]}
      isInteractive
      {...props}
    />,
  );
  fireEvent(screen.getByLabelText('Map'), 'layout', {
    nativeEvent: { layout: { width: 200, height: 200 } },
  });
  // GestureDetector attaches the callbacks of a render asynchronously.
  await act(() => new Promise(setImmediate));
}

const performGesture = (testId, events) =>
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
const tapMap = point => performGesture('map-tap', [point, point]);

test('draws the layers whose filter matches, with evaluated paint', async () => {
  const color = ['match', ['get', 'type'], 'idea', '#FF0000', '#000000'];
  const layers = [
    { id: 'clusters', type: 'circle', filter: ['has', 'point_count'] },
    { id: 'pins', type: 'circle', paint: { 'circle-color': color, 'circle-radius': 14 } },
  ];

  await renderMap({ sources: [createSource(PIN, layers)] });

  expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({
    cx: 100,
    cy: 100,
    r: 14,
    fill: 'rgba(255,0,0,1)',
  });
});

test('draws a heatmap point in a color of its ramp', async () => {
  const color = ['interpolate', ['linear'], ['heatmap-density'], 0, '#000000', 0.5, '#0000FF'];
  const layer = { id: 'heat', type: 'heatmap', paint: { 'heatmap-color': color } };

  await renderMap({ sources: [createSource(PIN, [layer])] });

  expect(screen.UNSAFE_getByType(Circle).props.fill).toBe('rgba(0,0,255,1)');
});

test('keeps the gap between the segments of a line', async () => {
  const segments = [
    [-45, 0],
    [45, 90],
  ].map(longitudes => longitudes.map(lng => [lng, 0]));
  const trace = { ...PIN, geometry: { type: 'MultiLineString', coordinates: segments } };

  await renderMap({ sources: [createSource(trace, [{ id: 'trace', type: 'line' }])] });

  expect(screen.UNSAFE_getByType(Path).props.d).toBe(
    'M36.0 100.0L100.0 100.0M164.0 100.0L228.0 100.0',
  );
});

test('a tap near a pin selects it', async () => {
  const onFeaturePress = jest.fn();
  await renderMap({ sources: [createSource(PIN, [], onFeaturePress)] });

  tapMap({ x: 110, y: 100 });

  expect(onFeaturePress).toHaveBeenCalledWith(PIN);
});

test('a tap away from the pins reports its position', async () => {
  const onPress = jest.fn();
  await renderMap({ sources: [createSource(PIN, [], jest.fn())], onPress });

  tapMap({ x: 164, y: 100 });

  expect(onPress).toHaveBeenCalledWith(POSITION_64_POINTS_EAST);
});

test('a pan reports the new viewport', async () => {
  const onViewportChange = jest.fn();
  await renderMap({ onViewportChange });

  performGesture(
    'map-pan',
    [0, 0, -32, -64, -64].map(translationX => ({ translationX })),
  );

  expect(onViewportChange.mock.lastCall[0].center).toEqual(POSITION_64_POINTS_EAST);
});

test('a dragged marker reports its new position', async () => {
  const onDragEnd = jest.fn();
  await renderMap({
    markers: [{ id: 'pin', position: { lat: 0, lng: 0 }, content: <View />, onDragEnd }],
  });

  performGesture('map-marker-pin-drag', [{ translationX: 64, translationY: 0 }]);

  expect(onDragEnd).toHaveBeenCalledWith(POSITION_64_POINTS_EAST);
});
