import type {Page} from '@playwright/test';

const CONTROL_SELECTOR = ['button', 'tab', 'radio', 'checkbox', 'switch']
  .map(role => `[role=${role}]:not([aria-label^="Verse "][role=checkbox])`)
  .join();

/**
 * Describes each control whose touch area is narrower or shorter than `minSize`. A browser
 * ignores `hitSlop`, so it is read from the React element. As in WCAG, targets inside running
 * text are exempt: links, and the reader's verses.
 */
export function listSmallTouchTargets(page: Page, minSize: number) {
  return page.locator(CONTROL_SELECTOR).evaluateAll((elements, size) => {
    function getHitSlop(element) {
      const fiberKey = Object.keys(element).find(key =>
        key.startsWith('__reactFiber'),
      );
      let fiber = element[fiberKey];
      while (fiber && !fiber.memoizedProps?.label) {
        fiber = fiber.return;
      }
      const hitSlop = fiber?.memoizedProps.hitSlop ?? 0;
      const {top = 0, right = 0, bottom = 0, left = 0} = hitSlop;
      return typeof hitSlop === 'number'
        ? {x: 2 * hitSlop, y: 2 * hitSlop}
        : {x: left + right, y: top + bottom};
    }
    return elements
      .filter(element => element.checkVisibility())
      .flatMap(element => {
        const {x, y} = getHitSlop(element);
        const width = element.offsetWidth + x;
        const height = element.offsetHeight + y;
        return Math.min(width, height) < size
          ? [`${element.ariaLabel ?? element.textContent}: ${width}×${height}`]
          : [];
      });
  }, minSize);
}
