export type Rect = { left: number; right: number; top: number; bottom: number };

/** `scrollRange` is the minimum and maximum vertical offset that scrolling can apply to `rect`. */
export type Shape = { rect: Rect; cornerRadius: number; scrollRange: [number, number] };

export type Word = { text: string; shape: Shape; lineCount: number };
export type TextRun = { text: string; colour: string; backgroundColour: string; words: Word[] };
export type Control = { name: string; role: string; hasState: boolean; target: Shape; shapes: Shape[] };
export type Layout = { width: number; height: number; textRuns: TextRun[]; controls: Control[] };

/** Measures the visible text and controls. It is evaluated in the app's frame, so it cannot reference outer values. */
export function measureLayout(root: HTMLElement): Layout {
  const { innerWidth: width, innerHeight: height } = window;

  function listAncestors(element: Element): Element[] {
    return element === root ? [] : [element.parentElement, ...listAncestors(element.parentElement)];
  }

  function listScrollContainers(element: Element) {
    return listAncestors(element).filter((ancestor) => getComputedStyle(ancestor).overflowY === 'auto');
  }

  function isVisible(element: Element) {
    return element.checkVisibility({ opacityProperty: true }) && !element.parentElement.closest('[aria-hidden=true]');
  }

  function hasBackground(element: Element) {
    return getComputedStyle(element).backgroundColor !== 'rgba(0, 0, 0, 0)';
  }

  function createShape(element: Element, rect: Rect, cornerRadius: number): Shape {
    const page = listScrollContainers(element).at(-1);
    if (!page) return { rect, cornerRadius, scrollRange: [0, 0] };
    return { rect, cornerRadius, scrollRange: [page.scrollTop + page.clientHeight - page.scrollHeight, page.scrollTop] };
  }

  /** An icon is measured as a circle. */
  function measureShape(element: Element): Shape {
    const rect = element.getBoundingClientRect().toJSON();
    const borderRadius = element.tagName === 'svg' ? Infinity : parseFloat(getComputedStyle(element).borderTopLeftRadius);
    return createShape(element, rect, Math.min(borderRadius, rect.width / 2, rect.height / 2));
  }

  function measureWords(node: Text): Word[] {
    const element = node.parentElement;
    const [container, outerContainer] = listScrollContainers(element);
    // A nested scroll container clips its text, so the container is measured instead.
    if (outerContainer) {
      const shape = createShape(container, container.getBoundingClientRect().toJSON(), 4);
      return [{ text: node.data, shape, lineCount: 0 }];
    }
    return Array.from(node.data.matchAll(/[^\s-]+/g), ({ 0: text, index }) => {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + text.length);
      const { left, right, top, bottom, height: lineHeight } = range.getBoundingClientRect();
      // The font's line box extends above and below its glyphs.
      const rect = { left, right, top: top + 0.18 * lineHeight, bottom: bottom - 0.1 * lineHeight };
      return { text, shape: createShape(element, rect, 0), lineCount: range.getClientRects().length };
    });
  }

  function measureTextRun(node: Text): TextRun {
    const element = node.parentElement;
    const { backgroundColor } = getComputedStyle([element, ...listAncestors(element)].find(hasBackground));
    return {
      text: node.data,
      colour: getComputedStyle(element).color,
      backgroundColour: backgroundColor,
      words: measureWords(node),
    };
  }

  function measureControl(control: Element): Control {
    const rect = control.getBoundingClientRect();
    const edgeDistance = Math.min(rect.left, rect.top, width - rect.right, height - rect.bottom);
    // The background of a cursor key zone extends to the bezel by design, so only its icon is measured.
    const isEdgeZone = listScrollContainers(control).length === 0 && edgeDistance < 0.5;
    const backgrounds = isEdgeZone ? [] : [control, ...control.querySelectorAll('div')].filter(hasBackground);
    const shapes = [...backgrounds, ...control.querySelectorAll('svg')].map(measureShape);
    const name = control.ariaLabel ?? control.textContent;
    return { name, role: control.role, hasState: control.ariaChecked !== null, target: measureShape(control), shapes };
  }

  const textNodes = [...root.querySelectorAll(':not(textarea)')]
    .filter(isVisible)
    .flatMap((element) => [...element.childNodes].filter((node) => node instanceof Text));
  const controls = [...root.querySelectorAll('[role=button], [role=switch], [role=radio], [role=slider], input')];
  return {
    width,
    height,
    textRuns: textNodes.map(measureTextRun),
    controls: controls.filter(isVisible).map(measureControl),
  };
}
