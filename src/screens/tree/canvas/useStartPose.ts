import { useEffect, useEffectEvent, useState } from 'react';

import type { CameraPose } from '@/components/canvas/cameraPose';
import type { Camera } from '@/components/canvas/useCamera';
import type { Size } from '@/domain/model/geometry';

interface StartPoseOptions {
  readonly getStartPose: (scale: number) => CameraPose;
  readonly initialScale: number;
  readonly viewport: Size;
  /** A change animates the camera to the start pose, at its current scale. */
  readonly sceneId: number;
  /** A change animates the camera to the start pose, at `initialScale`. */
  readonly centerRequestCount: number;
}

/**
 * Moves `camera` to its start pose. When `viewport` is resized, as by the keyboard or a rotation,
 * the camera follows that pose unless the user has moved it away. Returns a function that does what
 * a change of `centerRequestCount` does.
 */
export function useStartPose(
  camera: Camera,
  { getStartPose, initialScale, viewport, sceneId, centerRequestCount }: StartPoseOptions,
): () => void {
  const [appliedPoses] = useState(() => new WeakSet([camera.renderedPose]));

  function moveToStart(scale: number, isAnimated: boolean): void {
    const pose = getStartPose(scale);
    appliedPoses.add(pose);
    camera.moveTo(pose, isAnimated);
  }
  const centerCamera = (): void => moveToStart(initialScale, true);

  const handleResize = useEffectEvent(() => {
    if (appliedPoses.has(camera.renderedPose)) moveToStart(camera.renderedPose.scale, false);
  });
  const handleNewScene = useEffectEvent(() => moveToStart(camera.renderedPose.scale, true));
  const handleCenterRequest = useEffectEvent(centerCamera);

  useEffect(() => handleResize(), [viewport.width, viewport.height]);
  useEffect(() => handleNewScene(), [sceneId]);
  // Last, so that its scale wins when the request also changed the scene.
  useEffect(() => handleCenterRequest(), [centerRequestCount]);
  return centerCamera;
}
