import type { ViewProps } from 'react-native';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface AdjustableControl {
  readonly label: string;
  readonly index: number;
  readonly itemCount: number;
  readonly valueText: string | undefined;
  readonly onStep: (indexOffset: 1 | -1) => void;
}

/** Returns the props with which a screen reader steps through the items of a dragged control. */
export function getAdjustableProps({
  label,
  index,
  itemCount,
  valueText,
  onStep,
}: AdjustableControl): ViewProps {
  return {
    accessible: true,
    // The slider role lacks the trait with which VoiceOver changes the value.
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': itemCount - 1,
    'aria-valuenow': index,
    'aria-valuetext': valueText,
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) =>
      onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
