/**
 * A browser follows a touch with a click on whatever is then under the finger. After a chart's
 * gesture has opened Person details, that click would press a row there.
 */
export function suppressChartClicks(): void {
  document.addEventListener('touchend', (event) => {
    const { target } = event;
    const isInChart = target instanceof Element && target.closest('[data-testid=chart-viewport]');
    if (isInChart && event.cancelable) event.preventDefault();
  });
}
