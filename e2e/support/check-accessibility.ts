import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { expect, type Page } from '@playwright/test';
import type Axe from 'axe-core';

declare const axe: typeof Axe;

const AXE_SOURCE = readFileSync(
  createRequire(import.meta.url).resolve('axe-core/axe.min.js'),
  'utf8',
);

function countFiniteAnimations(): number {
  return document
    .getAnimations()
    .filter(
      ({ playState, effect }) =>
        playState === 'running' && effect?.getTiming().iterations !== Infinity,
    ).length;
}

async function listSeriousViolations(): Promise<string[]> {
  const { violations } = await axe.run({
    resultTypes: ['violations'],
    // The slowest rule, whose impact of `moderate` is filtered out below.
    rules: { region: { enabled: false } },
  });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

export async function expectNoSeriousAxeViolations(page: Page): Promise<void> {
  // A colour in mid-transition would fail the contrast rule.
  await expect.poll(() => page.evaluate(countFiniteAnimations), { intervals: [50] }).toBe(0);
  for (const frame of page.frames()) {
    if (!(await frame.evaluate(() => 'axe' in window))) await frame.evaluate(AXE_SOURCE);
  }
  expect(await page.evaluate(listSeriousViolations)).toEqual([]);
}
