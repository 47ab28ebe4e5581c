import { isInsideBoundingBox } from '@nabura/domain/geometry';
import { getMaxPinCount } from '@nabura/domain/map';
import { canReadProject } from '@nabura/domain/permissions';
import { getZoneBoundingBox } from '@nabura/domain/zones';

import { getClustersPerDegree } from '../../../server/src/repositories/map';
import { listSummaries } from './contributionRows';
import { findProjectAccess } from './projects';

function groupIntoClusters(pins, clustersPerDegree) {
  const pinsByCell = new Map();
  for (const pin of pins) {
    const cell = [pin.lng, pin.lat].map(degrees => Math.floor(degrees * clustersPerDegree)).join();
    pinsByCell.set(cell, [...(pinsByCell.get(cell) ?? []), pin]);
  }

  return [...pinsByCell.values()].map(group => ({
    lat: group.reduce((sum, pin) => sum + pin.lat, 0) / group.length,
    lng: group.reduce((sum, pin) => sum + pin.lng, 0) / group.length,
    count: group.length,
  }));
}

function hasOverlap([west, south, east, north], other) {
  return west <= other[2] && south <= other[3] && east >= other[0] && north >= other[1];
}

export function createMapRepository(tables) {
  return {
    async findContent(userId, query) {
      const pins = listSummaries(tables, userId, row => isInsideBoundingBox(row, query.bbox))
        .filter(row => !query.type || row.type === query.type)
        .map(({ id, type, lat, lng, likeCount }) => ({ id, type, lat, lng, likeCount }));
      const zones = tables.projects
        .filter(row => canReadProject(findProjectAccess(tables, row.id, userId)))
        .filter(row => hasOverlap(getZoneBoundingBox(row.zone), query.bbox))
        .map(({ id, title, zone }) => ({ id, title, zone }));

      return pins.length > getMaxPinCount(query.bbox)
        ? { pins: [], clusters: groupIntoClusters(pins, getClustersPerDegree(query.bbox)), zones }
        : { pins, clusters: [], zones };
    },
  };
}
