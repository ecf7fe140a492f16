/** Far above the ids that browsers give to real pointers. */
const FINGER_ID = 1_000_000;
/** Between the two fingertips, in dp. */
const SPREAD = 28;

/** A browser throws when asked to capture a pointer that it didn't make. Ours needs none: it keeps its target. */
function allowCapture({ prototype }: typeof Element): void {
  for (const method of ['setPointerCapture', 'releasePointerCapture'] as const) {
    const forRealPointer = prototype[method];
    prototype[method] = function capture(this: Element, pointerId: number): void {
      if (pointerId !== FINGER_ID) forRealPointer.call(this, pointerId);
    };
  }
}

/** Puts a second finger beside the mouse, for each press that begins with Shift down or while `isLatched`. */
export function addSecondFinger(frame: typeof window, isLatched: () => boolean): void {
  allowCapture(frame.Element);
  let finger: { target: EventTarget; offset: number } | null = null;

  function follow({ type, pointerType, clientX, clientY, button, buttons, shiftKey, target }: PointerEvent): void {
    if (pointerType !== 'mouse') return;
    if (type === 'pointerdown' && target && (shiftKey || isLatched())) {
      finger = { target, offset: clientX < frame.innerWidth / 2 ? SPREAD : -SPREAD };
    }
    finger?.target.dispatchEvent(
      new frame.PointerEvent(type, {
        bubbles: true,
        pointerId: FINGER_ID,
        pointerType: 'touch',
        clientX: clientX + finger.offset,
        clientY,
        button,
        buttons,
      }),
    );
    if (buttons === 0) finger = null;
  }

  for (const type of ['pointerdown', 'pointermove', 'pointerup', 'pointercancel'] as const)
    frame.addEventListener(type, follow);
}
