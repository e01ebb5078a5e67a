import { PAGE_PARTS, type PageData } from '@opinion-spectrum/contract';

export function readPageData(): PageData | null {
  return JSON.parse(document.getElementById(PAGE_PARTS.data)?.textContent ?? 'null');
}

/** Long enough for the click that follows a lifted finger. */
const CLICK_WAIT_MS = 100;

function handOver(paint: HTMLElement): void {
  if (!paint.isConnected) return;
  paint.remove();
  for (const tapped of paint.querySelectorAll('.tapped')) {
    const control = `[aria-label="${tapped.getAttribute('aria-label')}"]`;
    // The app's controls take presses only once this render has ended.
    setTimeout(() => document.querySelector<HTMLElement>(control)?.click());
  }
}

/** A finger that is down finishes its tap first, and a button tapped earlier is pressed in the app. */
export function removeFirstPaint(): number {
  const paint = document.getElementById(PAGE_PARTS.firstPaint);
  if (!paint) return 0;
  const scrolled = paint.querySelector('article')?.scrollTop ?? 0;
  if (paint.classList.contains('pressed')) {
    for (const type of ['pointerup', 'pointercancel', 'pointerleave']) {
      paint.addEventListener(type, () => setTimeout(handOver, CLICK_WAIT_MS, paint));
    }
  } else handOver(paint);
  return scrolled;
}
