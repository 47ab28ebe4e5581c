import type { BoundingBox, Position } from '@nabura/domain/geometry';
import type { Feature, FeatureCollection } from 'geojson';
import type { ComponentType, ReactElement, Ref } from 'react';
import type { ImageSourcePropType } from 'react-native';

/** A layer in the Mapbox Style Specification, without its `source`. */
export interface MapLayer {
  /** Unique within one map. */
  id: string;
  type: 'fill' | 'line' | 'circle' | 'symbol' | 'heatmap';
  filter?: unknown[];
  /** A layer with `text-field` is omitted while glyphs are unavailable. The view sets the font. */
  layout?: Record<string, unknown>;
  paint?: Record<string, unknown>;
}

export interface MapSource {
  id: string;
  data: FeatureCollection;
  /** Bottom layer first. */
  layers: MapLayer[];
  /** Clusters the points. A press on a cluster zooms in and does not call `onFeaturePress`. */
  cluster?: { radius: number; maxZoom: number };
  onFeaturePress?: (feature: Feature) => void;
}

export interface MapMarker {
  id: string;
  position: Position;
  /** A static view of fixed size, centred on `position`. The phone draws it to a bitmap. */
  content: ReactElement;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDragEnd?: (position: Position) => void;
}

export interface MapInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** An absent `zoom` keeps the current zoom level. */
export type MapCamera =
  { center: Position; zoom?: number } | { bounds: BoundingBox; padding: MapInsets };

export interface MapViewport {
  center: Position;
  zoom: number;
  bounds: BoundingBox;
}

export interface MapViewHandle {
  moveCamera: (camera: MapCamera, durationMs: number) => void;
}

export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  accessibilityLabel: string;
  colorScheme: 'light' | 'dark';
  /** Drawn under the layers when the base map cannot be loaded. */
  backgroundColor: string;
  initialCamera: MapCamera;
  /** Bottom source first. Keep the list constant and pass empty `data` to hide a source. */
  sources: MapSource[];
  markers?: MapMarker[];
  /** Images for `icon-image`, by name. One image pixel is one point at `icon-size` 1. */
  icons?: Record<string, ImageSourcePropType>;
  /** False disables panning and zooming. The map never rotates or tilts. */
  isInteractive: boolean;
  /** The height that other views cover at the bottom; the logo and attribution stay above it. */
  attributionBottomInset?: number;
  onPress?: (position: Position) => void;
  onLongPress?: (position: Position) => void;
  /** Called after the first layout and each time the camera comes to rest. */
  onViewportChange?: (viewport: MapViewport) => void;
  /** Called when a gesture starts to move the camera. */
  onGestureStart?: () => void;
}

export interface Maps {
  /** Fills its parent. */
  MapView: ComponentType<MapViewProps>;
  setTelemetryEnabled: (isEnabled: boolean) => void;
}
