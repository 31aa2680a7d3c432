/**
 * A browser follows a touch with a click on whatever is then under the finger. After a gesture on a
 * chart or the map has opened a screen or a sheet, that click would press something there.
 */
export function suppressChartClicks(): void {
  document.addEventListener('touchend', (event) => {
    const { target } = event;
    const isInChart = target instanceof Element && target.closest('[data-testid$=-viewport]');
    if (isInChart && event.cancelable) event.preventDefault();
  });
}
