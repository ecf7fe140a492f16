import type { Locator } from '@playwright/test';

export type Point = { x: number; y: number };

export async function boxOf(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} isn't visible`);
  return box;
}

export function centreOf({ x, y, width, height }: Point & { width: number; height: number }): Point {
  return { x: x + width / 2, y: y + height / 2 };
}
