import type { Hazard, Scene } from '../../src';
import { findReferenceFaults } from '../../src/packRulesCommon';
import type { Content } from '../content';
import { checkValue, type Fault } from '../faults';

const SCENE_COUNT = 8;
const SCENE_HAZARD_COUNT = { min: 5, max: Infinity };
/** In a scene 360 units wide, drawn at 320 pt, this gives a touch target of at least 46 pt. */
const HAZARD_RADIUS = { min: 26, max: Infinity };

export function checkHazardSpot({ games: { scenes, hazards } }: Content): Fault[] {
  return [
    ...checkValue('scenes', 'count', scenes.length, SCENE_COUNT),
    ...findReferenceFaults(
      hazards,
      'sceneId',
      scenes.map((scene) => scene.id),
    ),
    ...scenes.flatMap((scene) => {
      const sceneHazards = hazards.filter((hazard) => hazard.sceneId === scene.id);
      return [
        ...checkValue(scene.id, 'hazard count', sceneHazards.length, SCENE_HAZARD_COUNT),
        ...sceneHazards.flatMap((hazard) => checkHazardCircle(hazard, scene)),
        ...checkHazardOverlaps(sceneHazards),
      ];
    }),
  ];
}

export function checkHazardCircle({ id, x, y, radius }: Hazard, { width, height }: Scene): Fault[] {
  return [
    ...checkValue(id, 'radius', radius, HAZARD_RADIUS),
    ...checkValue(id, 'x', x, { min: radius, max: width - radius }),
    ...checkValue(id, 'y', y, { min: radius, max: height - radius }),
  ];
}

export function checkHazardOverlaps(hazards: Hazard[]): Fault[] {
  return hazards.flatMap(({ id, x, y, radius }, index) =>
    hazards
      .slice(0, index)
      .filter((other) => Math.hypot(x - other.x, y - other.y) < radius + other.radius)
      .map((other) => ({
        itemId: id,
        field: 'radius',
        message: `Hit circle overlaps ${other.id}`,
      })),
  );
}
