import { useEffect, useEffectEvent, useState } from 'react';

import type { Size } from '@/domain/model/geometry';

import type { CameraPose } from './cameraPose';
import type { Camera } from './useCamera';

/**
 * Animates `camera` to `startPose` for each new `sceneId`. When `viewport` is resized, as by the
 * keyboard or a rotation, the camera follows `startPose` unless the user has moved it away.
 */
export function useStartPose(
  camera: Camera,
  startPose: CameraPose,
  sceneId: number,
  viewport: Size,
): void {
  const [appliedPoses] = useState(() => new WeakSet([camera.renderedPose]));

  const applyStartPose = useEffectEvent((isNewScene: boolean) => {
    if (!isNewScene && !appliedPoses.has(camera.renderedPose)) return;
    appliedPoses.add(startPose);
    camera.moveTo(startPose, isNewScene);
  });

  useEffect(() => applyStartPose(false), [viewport.width, viewport.height]);
  useEffect(() => applyStartPose(true), [sceneId]);
}
