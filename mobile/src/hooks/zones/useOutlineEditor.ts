import type { Position } from '@nabura/domain/geometry';
import { findZoneViolation } from '@nabura/domain/zoneRules';
import { listZonePolygons } from '@nabura/domain/zones';
import type { Zone } from '@nabura/domain/zones';
import { useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';

import {
  appendCorner,
  convertToOutline,
  convertToZone,
  deleteCorner,
  insertCorner,
  moveCorner,
} from '../../location/zoneOutline';
import type { CornerPath, Outline } from '../../location/zoneOutline';

interface Revision {
  outline: Outline;
  /** True while the user has only added corners, which then follow each other in order. */
  isDrawing: boolean;
  previous: Revision | null;
}

export type OutlineEditor = ReturnType<typeof useOutlineEditor>;

function createInitialRevision(zone: Zone | undefined, restoredOutline?: Outline): Revision {
  const outline = zone ? convertToOutline(zone) : [];
  const savedRevision = { outline, isDrawing: false, previous: null };

  return restoredOutline
    ? { outline: restoredOutline, isDrawing: false, previous: savedRevision }
    : savedRevision;
}

/** `restoredOutline` counts as a first change to `initialZone`, which the user can undo. */
export function useOutlineEditor(initialZone: Zone | undefined, restoredOutline?: Outline) {
  const [revision, setRevision] = useState(() =>
    createInitialRevision(initialZone, restoredOutline),
  );
  const [selectedPath, setSelectedPath] = useState<CornerPath | null>(null);

  const { outline } = revision;
  const zone = useMemo(() => convertToZone(outline), [outline]);
  const violation = useMemo(() => zone && findZoneViolation(listZonePolygons(zone)), [zone]);

  function commitOutline(newOutline: Outline, isDrawing = false) {
    setRevision(previous => ({ outline: newOutline, isDrawing, previous }));
    setSelectedPath(null);
  }

  /** Moves the selected corner to `position`, or else adds a corner there. */
  function placeCorner(position: Position) {
    if (selectedPath) {
      commitOutline(moveCorner(outline, selectedPath, position));
    } else if (!zone || revision.isDrawing) {
      commitOutline(appendCorner(outline, position), true);
    } else {
      commitOutline(insertCorner(outline, position));
    }
  }

  function undoChange() {
    setRevision(revision.previous ?? revision);
    setSelectedPath(null);
  }

  return {
    outline,
    zone,
    violation,
    selectedPath,
    hasChanges: revision.previous !== null,
    placeCorner,
    undoChange,
    toggleCorner: (path: CornerPath) =>
      setSelectedPath(shallowEqual(path, selectedPath) ? null : path),
    moveCorner: (path: CornerPath, position: Position) =>
      commitOutline(moveCorner(outline, path, position)),
    deleteCorner: (path: CornerPath) => commitOutline(deleteCorner(outline, path)),
    replaceZone: (newZone: Zone) => commitOutline(convertToOutline(newZone)),
    clearOutline: () => commitOutline([]),
  };
}
