// @rnmapbox/maps as views that keep their props. The testID is the `id` prop or the component name.
import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export const setAccessToken = jest.fn(async token => token);
export const setTelemetryEnabled = jest.fn();
export const setCamera = jest.fn();
export const getClusterExpansionZoom = jest.fn(async () => 14);

function createComponent(name, methods = {}) {
  return function FakeComponent({ ref, ...props }) {
    useImperativeHandle(ref, () => methods);
    return <View testID={props.id ?? name} {...props} />;
  };
}

export const MapView = createComponent('MapView');
export const Camera = createComponent('Camera', { setCamera });
export const ShapeSource = createComponent('ShapeSource', { getClusterExpansionZoom });
export const Images = createComponent('Images');
export const PointAnnotation = createComponent('PointAnnotation');
export const CircleLayer = createComponent('CircleLayer');
export const FillLayer = createComponent('FillLayer');
export const HeatmapLayer = createComponent('HeatmapLayer');
export const LineLayer = createComponent('LineLayer');
export const SymbolLayer = createComponent('SymbolLayer');
