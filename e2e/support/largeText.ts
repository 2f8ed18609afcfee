import type {Page} from '@playwright/test';

export const SMALL_VIEWPORT = {width: 320, height: 640};

/**
 * A browser has no system font scale, so this applies 2.0 to each text, following the
 * `maxFontSizeMultiplier` and `adjustsFontSizeToFit` of its React element. Returns a handle
 * whose function undoes it.
 */
export function enlargeText(page: Page) {
  return page.evaluateHandle(() => {
    function getScalingProps(element) {
      const fiberKey = Object.keys(element).find(key =>
        key.startsWith('__reactFiber'),
      );
      for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
        const props = fiber.memoizedProps ?? {};
        if (props.allowFontScaling === false) {
          return {};
        }
        if (props.maxFontSizeMultiplier) {
          return props;
        }
      }
      return {};
    }
    const texts = [
      ...document.querySelectorAll('[dir=auto], span, input, textarea'),
    ].map(element => {
      const {fontSize, lineHeight} = getComputedStyle(element);
      const {maxFontSizeMultiplier = 1, adjustsFontSizeToFit} =
        getScalingProps(element);
      return {
        element,
        cssText: element.style.cssText,
        fontSize: parseFloat(fontSize) * maxFontSizeMultiplier,
        lineHeight: parseFloat(lineHeight) * maxFontSizeMultiplier,
        adjustsFontSizeToFit,
      };
    });
    for (const {element, fontSize, lineHeight} of texts) {
      element.style.fontSize = `${fontSize}px`;
      element.style.lineHeight = `${lineHeight}px`;
    }
    for (const {element, fontSize, adjustsFontSizeToFit} of texts) {
      if (adjustsFontSizeToFit && element.scrollWidth > element.clientWidth) {
        const fitRatio = element.clientWidth / element.scrollWidth;
        element.style.fontSize = `${Math.floor(fontSize * fitRatio)}px`;
      }
    }
    return () =>
      texts.forEach(({element, cssText}) => (element.style.cssText = cssText));
  });
}
