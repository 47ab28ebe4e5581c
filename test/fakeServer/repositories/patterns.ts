import { isInsideBoundingBox } from '@nabura/domain/geometry';
import { PATTERN_MIN_PERSON_COUNT } from '@nabura/domain/patterns';
import { isInsideZone } from '@nabura/domain/zones';

import { deleteRows, matchFields } from '../rows';

function groupRows(rows, ...fieldNames) {
  const groups = new Map();
  for (const row of rows) {
    const key = fieldNames.map(name => row[name]).join();
    groups.set(key, [...(groups.get(key) ?? []), row]);
  }
  return [...groups.values()];
}

const countPeople = rows => groupRows(rows, 'userId').length;
const meetsThreshold = rows => countPeople(rows) >= PATTERN_MIN_PERSON_COUNT;
const calculateMean = values => values.reduce((sum, value) => sum + value) / values.length;

function calculateAverageFeeling(rows) {
  const means = groupRows(rows, 'userId').map(group =>
    calculateMean(group.map(row => row.feeling)),
  );
  return meetsThreshold(rows) ? Math.round(calculateMean(means) * 2) / 2 : null;
}

function listVisibleCells(rows) {
  return groupRows(rows, 'lat', 'lng')
    .filter(meetsThreshold)
    .map(group => ({
      lat: group[0].lat,
      lng: group[0].lng,
      personCount: countPeople(group),
      averageFeeling: calculateAverageFeeling(group.filter(row => row.feeling)),
    }));
}

export function createPatternRepository(tables) {
  function selectRows({ bbox, mode }) {
    return tables.patternCells.filter(
      row => isInsideBoundingBox(row, bbox) && (!mode || row.mode === mode),
    );
  }

  return {
    async insertCells({ id, mode, tripAnswer }, userId, centers) {
      const { purpose, feeling } = tripAnswer ?? {};
      const fields = { traceId: id, userId, mode, purpose, feeling };
      tables.patternCells.push(...centers.map(center => ({ ...center, ...fields })));
    },

    deleteCells: async traceId => void deleteRows(tables.patternCells, matchFields({ traceId })),
    listCells: async query => listVisibleCells(selectRows(query)),

    async listZoneCells(projectId) {
      const { zone } = tables.projects.find(matchFields({ id: projectId }));
      return listVisibleCells(tables.patternCells.filter(row => isInsideZone(row, zone)));
    },

    async countPurposes(query) {
      const answeredRows = selectRows(query).filter(row => row.purpose);
      const rows = groupRows(answeredRows, 'lat', 'lng', 'purpose').filter(meetsThreshold).flat();
      return groupRows(rows, 'purpose')
        .map(group => ({ purpose: group[0].purpose, personCount: countPeople(group) }))
        .sort((first, second) => second.personCount - first.personCount);
    },
  };
}
