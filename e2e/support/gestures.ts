import { setTimeout as pause } from 'node:timers/promises';

import type { Locator, Page } from '@playwright/test';

export type Point = { x: number; y: number };

export type Stroke = {
  /** Where it starts: a point, or the middle of an element. The middle of the window by default. */
  from?: Point | Locator;
  dx?: number;
  dy?: number;
  /** How long the stroke takes by its events' own timestamps, however busy the machine is. */
  ms?: number;
  by?: 'touch' | 'mouse';
};

const FRAME_MS = 16;

async function pointOf(page: Page, from: Stroke['from']): Promise<Point> {
  if (from && 'x' in from) return from;
  await from?.scrollIntoViewIfNeeded();
  const box = from ? (await from.boundingBox())! : { x: 0, y: 0, ...page.viewportSize()! };
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Puts a finger or the mouse down, as real input events, and keeps it down until `lift`. */
export async function press(page: Page, { from, by = 'touch' }: Stroke = {}) {
  const browser = await page.context().newCDPSession(page);
  let at = await pointOf(page, from);
  let time = Date.now();

  function send(phase: 'down' | 'move' | 'up') {
    const timestamp = time / 1000;
    if (by === 'mouse') {
      const type = ({ down: 'mousePressed', move: 'mouseMoved', up: 'mouseReleased' } as const)[
        phase
      ];
      const buttons = phase === 'up' ? 0 : 1;
      return browser.send('Input.dispatchMouseEvent', {
        type,
        ...at,
        button: 'left',
        buttons,
        clickCount: 1,
        timestamp,
      });
    }
    const type = ({ down: 'touchStart', move: 'touchMove', up: 'touchEnd' } as const)[phase];
    return browser.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: phase === 'up' ? [] : [at],
      timestamp,
    });
  }

  await send('down');
  return {
    async move({ dx = 0, dy = 0, ms = 160 }: Stroke) {
      const steps = Math.min(12, Math.max(1, Math.round(ms / FRAME_MS)));
      for (let step = 0; step < steps; step += 1) {
        at = { x: at.x + dx / steps, y: at.y + dy / steps };
        time += ms / steps;
        await send('move');
      }
    },
    /** Keeps still in real time, so that the next event carries the moment when it is sent. */
    async hold(ms: number) {
      await pause(ms);
      time = Date.now();
    },
    async lift() {
      await send('up');
      await browser.detach();
    },
  };
}

/** One stroke: `swipe(page, { dx: 150 })` moves a finger to the right. */
export async function swipe(page: Page, stroke: Stroke) {
  const pointer = await press(page, stroke);
  await pointer.move(stroke);
  await pointer.lift();
}
