import type {Page} from '@playwright/test';

/** A longer word, such as an e-mail address, cannot fit a line at width 320 and may wrap. */
const MAX_WORD_LENGTH = 14;

/**
 * Describes each word that wraps in its middle or crosses a side of the screen. Text that
 * ends in an ellipsis by design, or that scrolls sideways, is exempt.
 */
export function listClippedWords(page: Page) {
  return page.evaluate(maxWordLength => {
    function isExempt(element) {
      if (!element) {
        return false;
      }
      const {overflowX, textOverflow} = getComputedStyle(element);
      return (
        element.ariaHidden === 'true' ||
        overflowX === 'auto' ||
        textOverflow === 'ellipsis' ||
        isExempt(element.parentElement)
      );
    }
    function describeFaults(textNode) {
      const words = textNode.data.matchAll(/[\p{L}\p{N}’:,]+/gu);
      return [...words].flatMap(({0: word, index}) => {
        const range = new Range();
        range.setStart(textNode, index);
        range.setEnd(textNode, index + word.length);
        const {left, right} = range.getBoundingClientRect();
        const lineCount = [...range.getClientRects()].filter(
          ({width}) => width > 0,
        ).length;
        if (left < 0 || right > window.innerWidth) {
          return [`"${word}" is off the screen`];
        }
        return lineCount > 1 && word.length <= maxWordLength
          ? [`"${word}" wraps in its middle`]
          : [];
      });
    }
    const faults = [...document.querySelectorAll('[dir=auto], span')]
      .filter(element => element.checkVisibility() && !isExempt(element))
      .flatMap(element => [...element.childNodes])
      .filter(node => node.nodeType === Node.TEXT_NODE)
      .flatMap(describeFaults);
    return [...new Set(faults)];
  }, MAX_WORD_LENGTH);
}
