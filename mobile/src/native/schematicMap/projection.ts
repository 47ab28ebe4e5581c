import type { Position } from '@nabura/domain/geometry';

import type { MapCamera, MapViewport } from '../../platform/maps';
import { DEFAULT_ZOOM, MAX_ZOOM, toBoundingBox } from '../mapGeometry';

/** The width of the world at zoom 0, as in Mapbox. */
const TILE_SIZE = 512;

export interface ViewPoint {
  x: number;
  y: number;
}

export interface ViewSize {
  width: number;
  height: number;
}

/** Web Mercator for one camera and view size. */
export interface Projection {
  viewport: MapViewport;
  projectPosition: (position: Position) => ViewPoint;
  unprojectPoint: (point: ViewPoint) => Position;
}

/** Returns coordinates between -0.5 and 0.5, with y pointing south. */
function toWorldPoint({ lat, lng }: Position): ViewPoint {
  return { x: lng / 360, y: -Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI) };
}

function fromWorldPoint({ x, y }: ViewPoint): Position {
  return { lat: (Math.atan(Math.sinh(-y * 2 * Math.PI)) * 180) / Math.PI, lng: x * 360 };
}

/** Returns the zoom level, and the view point at which a point of the world must appear. */
function fitCamera(camera: MapCamera, { width, height }: ViewSize) {
  if ('center' in camera) {
    return {
      zoom: camera.zoom ?? DEFAULT_ZOOM,
      worldAnchor: toWorldPoint(camera.center),
      viewAnchor: { x: width / 2, y: height / 2 },
    };
  }

  const [west, south, east, north] = camera.bounds;
  const { top, right, bottom, left } = camera.padding;
  const min = toWorldPoint({ lat: north, lng: west });
  const max = toWorldPoint({ lat: south, lng: east });
  const innerWidth = Math.max(1, width - left - right);
  const innerHeight = Math.max(1, height - top - bottom);
  const scale = Math.min(innerWidth / (max.x - min.x), innerHeight / (max.y - min.y));

  return {
    zoom: Math.log2(scale / TILE_SIZE),
    worldAnchor: { x: (min.x + max.x) / 2, y: (min.y + max.y) / 2 },
    viewAnchor: { x: left + innerWidth / 2, y: top + innerHeight / 2 },
  };
}

export function createProjection(camera: MapCamera, size: ViewSize): Projection {
  const { worldAnchor, viewAnchor, zoom: requestedZoom } = fitCamera(camera, size);
  const zoom = Math.min(MAX_ZOOM, Math.max(0, requestedZoom));
  const scale = TILE_SIZE * 2 ** zoom;

  const unprojectPoint = ({ x, y }: ViewPoint) =>
    fromWorldPoint({
      x: worldAnchor.x + (x - viewAnchor.x) / scale,
      y: worldAnchor.y + (y - viewAnchor.y) / scale,
    });

  return {
    viewport: {
      zoom,
      center: unprojectPoint({ x: size.width / 2, y: size.height / 2 }),
      bounds: toBoundingBox(
        unprojectPoint({ x: 0, y: size.height }),
        unprojectPoint({ x: size.width, y: 0 }),
      ),
    },
    projectPosition: position => {
      const { x, y } = toWorldPoint(position);
      return {
        x: viewAnchor.x + (x - worldAnchor.x) * scale,
        y: viewAnchor.y + (y - worldAnchor.y) * scale,
      };
    },
    unprojectPoint,
  };
}
