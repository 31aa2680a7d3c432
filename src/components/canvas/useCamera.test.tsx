import { renderHook } from '@testing-library/react-native';
import { cancelAnimation, withTiming } from 'react-native-reanimated';
import { isWorkletFunction, scheduleOnRN } from 'react-native-worklets';

import { useCamera } from './useCamera';

const BOUNDS = { left: -500, top: -500, right: 500, bottom: 500 };

function findNonWorkletNames(values: object): string[] {
  return Object.values(values).flatMap((value) => {
    // Jest replaces these, or what they call, with plain functions.
    const isMocked = [cancelAnimation, scheduleOnRN, withTiming].includes(value);
    if (typeof value !== 'function' || isMocked) return [];
    return isWorkletFunction(value) ? findNonWorkletNames(value.__closure ?? []) : [value.name];
  });
}

// Calling any other function crashes on a phone's UI thread, but works in Jest and in a browser.
test('pan and pinch capture only worklets, and the state setter for scheduleOnRN', async () => {
  const { result } = await renderHook(() =>
    useCamera(
      { x: 0, y: 0, scale: 1 },
      { width: 400, height: 600 },
      { bounds: BOUNDS, anchors: [] },
    ),
  );

  const [pan, pinch] = result.current.gesture.gestures;

  expect(findNonWorkletNames(pan.config)).toEqual([]);
  expect(findNonWorkletNames(pinch.config)).toEqual([expect.stringContaining('SetState')]);
});
