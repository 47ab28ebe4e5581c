import { idSchema } from '@nabura/domain/primitives';
import { projectDetailsSchema } from '@nabura/domain/projects';
import type { z } from 'zod';

export const projectFormSchema = projectDetailsSchema.extend({ id: idSchema });
export type ProjectFormValues = z.infer<typeof projectFormSchema>;

/** Leaves out the zone and everything else that the form does not edit. */
export function toProjectFormValues(project: ProjectFormValues): ProjectFormValues {
  const { id, title, description, isProfessional } = project;
  return { id, title, description, isProfessional };
}

export function createEmptyProjectValues(id: string): ProjectFormValues {
  return { id, title: '', description: '', isProfessional: false };
}
