import { PAGE_PARTS, type PageData } from '@opinion-spectrum/contract';

export function readPageData(): PageData | null {
  return JSON.parse(document.getElementById(PAGE_PARTS.data)?.textContent ?? 'null');
}

export function removeFirstPaint(): number {
  const paint = document.getElementById(PAGE_PARTS.firstPaint);
  const scrolled = paint?.querySelector('article')?.scrollTop ?? 0;
  paint?.remove();
  return scrolled;
}
