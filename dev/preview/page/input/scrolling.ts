/** A mouse wheel's notch is at least this many pixels. A trackpad's small steps add up to it. */
const PIXELS_PER_DETENT = 40;
/** How far a press moves, in dp, before it is a scroll and no longer a tap. */
const SLOP = 8;

function scrollerUnder({ view, clientX, clientY }: MouseEvent): Element | null {
  let element = view?.document.elementFromPoint(clientX, clientY) ?? null;
  for (; element; element = element.parentElement) {
    if (element.scrollHeight > element.clientHeight && /auto|scroll/.test(getComputedStyle(element).overflowY)) break;
  }
  return element;
}

/** The wheel turns the crown, except over a list, which it scrolls as usual. Returns a function that undoes this. */
export function turnCrownByWheel(element: HTMLElement, turn: (detents: number) => void): () => void {
  let pixels = 0;
  function onWheel(event: WheelEvent): void {
    if (event.ctrlKey || scrollerUnder(event)) return;
    event.preventDefault();
    pixels += event.deltaY;
    if (Math.abs(pixels) < PIXELS_PER_DETENT) return;
    turn(Math.sign(pixels));
    pixels = 0;
  }
  element.addEventListener('wheel', onWheel, { passive: false });
  return () => element.removeEventListener('wheel', onWheel);
}

/** Lets the mouse drag a list, as a finger does. */
export function scrollByDragging(frame: Window): void {
  let drag: { scroller: Element; fromY: number; fromTop: number; scrolled: boolean } | null = null;

  function begin(event: PointerEvent): void {
    const scroller = event.pointerType === 'mouse' ? scrollerUnder(event) : null;
    drag = scroller && { scroller, fromY: event.clientY, fromTop: scroller.scrollTop, scrolled: false };
  }
  function move({ buttons, clientY }: PointerEvent): void {
    if (buttons === 0) drag = null;
    if (!drag) return;
    drag.scrolled ||= Math.abs(clientY - drag.fromY) > SLOP;
    if (drag.scrolled) drag.scroller.scrollTop = drag.fromTop + drag.fromY - clientY;
  }
  function swallowClick(event: MouseEvent): void {
    if (drag?.scrolled) event.stopPropagation();
    drag = null;
  }

  frame.addEventListener('pointerdown', begin, { capture: true });
  frame.addEventListener('pointermove', move, { capture: true });
  frame.addEventListener('click', swallowClick, { capture: true });
}
