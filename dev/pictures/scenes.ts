import { createSeededRandom } from '../random';
import { SCENE_HEIGHT, SCENE_WIDTH } from './backdrops';
import { LANDSCAPE_SCENES } from './landscapeScenes';
import { createSvg } from './shapes';
import { STREET_SCENES } from './streetScenes';

const SCENES = { ...STREET_SCENES, ...LANDSCAPE_SCENES };
export type SceneName = keyof typeof SCENES;

/** Returns an SVG document. Each `seed` gives another variation of the scene. */
export function drawScene(name: SceneName, seed: number): string {
  return createSvg(SCENE_WIDTH, SCENE_HEIGHT, SCENES[name](createSeededRandom(seed)));
}
