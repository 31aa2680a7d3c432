import { Dimensions, type ScaledSize } from 'react-native';

/**
 * react-native-web always reports a `fontScale` of 1. This reports the `data-font-scale` attribute
 * of the root element from the next resize on, so that the browser tests see the large-text layouts.
 */
export function reportFontScale(): void {
  // This listener is the first, and the later ones receive the same object.
  Dimensions.addEventListener('change', ({ window }: { window: ScaledSize }) => {
    window.fontScale = Number(document.documentElement.dataset.fontScale ?? 1);
  });
}
