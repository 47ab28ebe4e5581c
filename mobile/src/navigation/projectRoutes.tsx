import type { PathConfigMap } from '@react-navigation/native';

export type ProjectRoutes = {
  ProjectDetail: { projectId: string };
  PersonProfile: { userId: string };
};

export const PROJECT_PATHS: PathConfigMap<ProjectRoutes> = {};

export const projectScreens = <></>;
