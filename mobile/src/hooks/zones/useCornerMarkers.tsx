import { isInsideBoundingBox } from '@nabura/domain/geometry';
import type { BoundingBox } from '@nabura/domain/geometry';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { CornerHandle } from '../../components/zones/CornerHandle';
import { listCorners } from '../../location/zoneOutline';
import type { MapMarker } from '../../platform/maps';
import type { OutlineEditor } from './useOutlineEditor';

/** Each marker is a native view, and more would cover each other. */
const MAX_MARKER_COUNT = 50;

/** Returns a marker for each corner within `bounds`, or null when there are too many. */
export function useCornerMarkers(
  editor: OutlineEditor,
  bounds: BoundingBox | null,
): MapMarker[] | null {
  const corners = useMemo(() => listCorners(editor.outline), [editor.outline]);
  const visibleCorners = corners.filter(
    corner => bounds && isInsideBoundingBox(corner.position, bounds),
  );

  if (visibleCorners.length > MAX_MARKER_COUNT) {
    return null;
  }

  return visibleCorners.map(({ path, position }) => {
    const isSelected = shallowEqual(path, editor.selectedPath);
    return {
      id: `corner-${path.polygonIndex}-${path.ringIndex}-${path.cornerIndex}-${isSelected}`,
      position,
      content: <CornerHandle isSelected={isSelected} />,
      onPress: () => editor.toggleCorner(path),
      onDragEnd: newPosition => editor.moveCorner(path, newPosition),
    };
  });
}
