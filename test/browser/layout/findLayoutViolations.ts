import type { Layout, Rect, Shape } from './measureLayout';

const TOLERANCE_DP = 0.5;
const MIN_TARGET_DP = 48;
const MIN_CONTRAST_RATIO = 4.5;

/** Whether the shape is entirely inside the display at the scroll offset that is closest to centring it. */
function fitsDisplay({ rect, cornerRadius, scrollRange }: Shape, { width, height }: Layout, isRound: boolean) {
  const [minOffset, maxOffset] = scrollRange;
  const centringOffset = (height - rect.top - rect.bottom) / 2;
  const offset = Math.max(minOffset, Math.min(maxOffset, centringOffset));
  const extentX = Math.max(width / 2 - rect.left, rect.right - width / 2);
  const extentY = Math.max(height / 2 - rect.top - offset, rect.bottom + offset - height / 2);
  if (!isRound) return extentX <= width / 2 + TOLERANCE_DP && extentY <= height / 2 + TOLERANCE_DP;
  return Math.hypot(extentX - cornerRadius, extentY - cornerRadius) + cornerRadius <= width / 2 + TOLERANCE_DP;
}

function getShortestSide({ left, right, top, bottom }: Rect) {
  return Math.min(right - left, bottom - top);
}

/** WCAG relative luminance of a CSS `rgb()` colour. */
function getLuminance(colour: string) {
  const [red, green, blue] = colour.match(/[\d.]+/g).map((byte) => {
    const value = Number(byte) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colours: [string, string]) {
  const luminances = colours.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function hasOverlap(first: Shape, second: Shape) {
  const overlapX = Math.min(first.rect.right, second.rect.right) - Math.max(first.rect.left, second.rect.left);
  const overlapY = Math.min(first.rect.bottom, second.rect.bottom) - Math.max(first.rect.top, second.rect.top);
  if (Math.min(overlapX, overlapY) <= TOLERANCE_DP) return false;

  // The bounding boxes can intersect in a region that the rounded corners exclude.
  const radiusSum = first.cornerRadius + second.cornerRadius;
  return Math.hypot(Math.max(0, radiusSum - overlapX), Math.max(0, radiusSum - overlapY)) <= radiusSum;
}

function findOverlaps(items: { name: string; shape: Shape }[]) {
  const violations = [];
  for (const [index, first] of items.entries()) {
    for (const second of items.slice(index + 1)) {
      if (hasOverlap(first.shape, second.shape)) violations.push(`"${first.name}" overlaps "${second.name}"`);
    }
  }
  return violations;
}

function findTextViolations(layout: Layout, isRound: boolean) {
  const violations = [];
  for (const { text, colour, backgroundColour } of layout.textRuns) {
    const ratio = getContrastRatio(colour, backgroundColour);
    if (ratio < MIN_CONTRAST_RATIO) violations.push(`text "${text}" has a contrast ratio of ${ratio.toFixed(2)}`);
  }

  const words = layout.textRuns.flatMap((run) => run.words);
  for (const { text, shape, lineCount } of words) {
    if (lineCount > 1) violations.push(`word "${text}" wraps onto ${lineCount} lines`);
    if (!fitsDisplay(shape, layout, isRound)) violations.push(`text "${text}" is clipped`);
  }

  const unwrappedWords = words.filter(({ lineCount }) => lineCount === 1);
  return [...violations, ...findOverlaps(unwrappedWords.map(({ text, shape }) => ({ name: text, shape })))];
}

function findControlViolations(layout: Layout, isRound: boolean) {
  const violations = [];
  for (const { name, role, hasState, target, shapes } of layout.controls) {
    const size = getShortestSide(target.rect);
    if (!name) violations.push(`a control with role "${role}" has no accessible name`);
    if (['switch', 'radio'].includes(role) && !hasState) violations.push(`control "${name}" has no aria-checked`);
    if (size < MIN_TARGET_DP - TOLERANCE_DP) violations.push(`control "${name}" has a ${size} dp target`);
    if (!shapes.every((shape) => fitsDisplay(shape, layout, isRound))) violations.push(`control "${name}" is clipped`);
  }

  // A drawer's full-screen backdrop is underneath its buttons by design.
  const foregroundControls = layout.controls.filter(({ target }) => getShortestSide(target.rect) < layout.width);
  if (foregroundControls.length === 0) violations.push('the screen has no controls');
  return [...violations, ...findOverlaps(foregroundControls.map(({ name, target }) => ({ name, shape: target })))];
}

/** Returns one message for each geometry or accessibility rule that `layout` violates. */
export function findLayoutViolations(layout: Layout, isRound: boolean): string[] {
  return [...findTextViolations(layout, isRound), ...findControlViolations(layout, isRound)];
}
