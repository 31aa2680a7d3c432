/**
 * In a browser, the stack navigator hides a covered screen with `display: none`. Its list then
 * measures every row as 0 high, mounts all of them and loses its scroll position. Hiding the screen
 * with `visibility` keeps its layout, as a native stack does.
 */
export function preserveCoveredScreenLayout(): void {
  const style = document.createElement('style');
  style.textContent = `
    [aria-hidden='true'][style*='display: none'] {
      display: flex !important;
      visibility: hidden;
    }
  `;
  document.head.append(style);
}
