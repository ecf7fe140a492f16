/**
 * After a tap, a browser dispatches `click` to the element now under the finger, even if the tap itself rendered it.
 * Android delivers a touch only to the view that it started on, so such clicks are discarded.
 */
export function suppressGhostClicks(frame: Window & typeof globalThis): void {
  let pointerDownPath: EventTarget[] = [];

  function recordPointerDown(event: PointerEvent): void {
    pointerDownPath = event.composedPath();
  }

  function filterClick(event: PointerEvent): void {
    if (event.pointerType !== 'touch' || !(event.target instanceof frame.Element)) return;
    const control = event.target.closest('[tabindex]');
    if (control && !pointerDownPath.includes(control)) event.stopPropagation();
  }

  frame.addEventListener('pointerdown', recordPointerDown, { capture: true });
  frame.addEventListener('click', filterClick, { capture: true });
}
