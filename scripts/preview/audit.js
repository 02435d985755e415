import { AxeBuilder } from '@axe-core/playwright';

// These rules concern the HTML document or keyboard scrolling, which a phone app does not have.
const BROWSER_ONLY_RULES = [
  'document-title',
  'meta-viewport',
  'scrollable-region-focusable',
  'aria-hidden-focus',
];

/** Runs in the page. */
function findSmallTargets() {
  const MINIMUM_SIZE = 44;
  const selector =
    'button, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';
  return [...document.querySelectorAll(selector)]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < MINIMUM_SIZE)
    .map(
      (element) =>
        `target "${element.ariaLabel}" is ${element.offsetWidth}×${element.offsetHeight}`,
    );
}

/** Returns a description of each serious axe violation and each control under 44 × 44. */
export async function auditScreen(page) {
  const { violations } = await new AxeBuilder({ page })
    .disableRules(BROWSER_ONLY_RULES)
    .setLegacyMode()
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) =>
        `${id} in ${nodes.length} elements, first: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`,
    );
  return [...seriousViolations, ...(await page.evaluate(findSmallTargets))];
}
