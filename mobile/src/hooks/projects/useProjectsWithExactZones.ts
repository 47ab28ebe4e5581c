import type { Project } from '@nabura/domain/projects';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useMemo } from 'react';

import { usePlatform } from '../../context/PlatformContext';
import type { CollectionDefinition } from '../../offline/recordStorage';
import { useGetProjectQuery } from '../../store/projectsApi';
import { useJoinedProjects } from '../useJoinedProjects';
import { useCollection, useStoredRecords } from '../useStoredRecords';

type ExactZone = Pick<Project, 'id' | 'zone' | 'zoneVersion'>;

const EXACT_ZONE_COLLECTION: CollectionDefinition<ExactZone> = {
  name: 'exactZones',
  isKeptAfterSignOut: false,
};

function applyExactZone(project: Project, exactZones: ExactZone[]): Project {
  const exactZone = exactZones.find(
    ({ id, zoneVersion }) => id === project.id && zoneVersion >= project.zoneVersion,
  );
  return exactZone ? { ...project, ...exactZone, isZoneSimplified: false } : project;
}

/**
 * Returns the joined projects whose exact zone is on the device. A zone that the list simplifies
 * is downloaded once for each version, one zone at a time.
 */
export function useProjectsWithExactZones(): Project[] {
  const { recordError } = usePlatform().crashReporter;
  const joinedProjects = useJoinedProjects();
  const collection = useCollection(EXACT_ZONE_COLLECTION);
  const exactZones = useStoredRecords(EXACT_ZONE_COLLECTION);

  const projects = useMemo(
    () => (joinedProjects ?? []).map(project => applyExactZone(project, exactZones)),
    [joinedProjects, exactZones],
  );
  const simplifiedProject = projects.find(project => project.isZoneSimplified);
  const { currentData: downloadedProject } = useGetProjectQuery(simplifiedProject?.id ?? skipToken);

  useEffect(() => {
    if (downloadedProject) {
      const { id, zone, zoneVersion } = downloadedProject;
      collection.putRecord(id, { id, zone, zoneVersion }).catch(recordError);
    }
  }, [downloadedProject, collection, recordError]);

  useEffect(() => {
    for (const { id } of exactZones) {
      if (joinedProjects?.every(project => project.id !== id)) {
        collection.removeRecord(id).catch(recordError);
      }
    }
  }, [joinedProjects, exactZones, collection, recordError]);

  return useMemo(() => projects.filter(project => !project.isZoneSimplified), [projects]);
}
