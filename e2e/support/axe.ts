import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';

export async function expectNoSeriousViolation(page: Page, name: string) {
  const {violations} = await new AxeBuilder({page})
    // The default mode, which is for cross-origin frames, opens a new page for every run.
    .setLegacyMode()
    // A phone has no keyboard focus order, and its scroll views need none.
    .disableRules(['aria-hidden-focus', 'scrollable-region-focusable'])
    .analyze();
  const seriousViolations = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html.slice(0, 200)}`),
    );
  expect.soft(seriousViolations, `axe violations in ${name}`).toEqual([]);
}
