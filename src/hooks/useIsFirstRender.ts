import { startTransition, useEffect, useState } from 'react';

/**
 * Returns true until the component has mounted, and then false in a render that yields to input.
 * Unlike the initial value of `useDeferredValue`, it also applies inside another deferred render.
 */
export function useIsFirstRender(): boolean {
  const [isFirstRender, setIsFirstRender] = useState(true);
  useEffect(() => startTransition(() => setIsFirstRender(false)), []);
  return isFirstRender;
}
