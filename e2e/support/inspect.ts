import { expect, test } from '@playwright/test';
import type { Page } from '@playwright/test';
import axe from 'axe-core';

/** A browser has no system text size, so this enlarges the styles as a phone would. */
export function enlargeText(page: Page, scale: number) {
  return page.evaluate((by) => {
    const enlarged = new WeakSet();
    const enlarge = () => {
      for (const element of document.querySelectorAll(
        '[data-testid=app] :is([dir=auto], input, textarea)',
      )) {
        const { fontSize, lineHeight } = getComputedStyle(element);
        const size = parseFloat(fontSize);
        const isPicture =
          size >= 40 || /^[\p{Extended_Pictographic}\ufe0f]+$/u.test(element.textContent);
        if (enlarged.has(element) || isPicture) continue;
        enlarged.add(element);
        const factor = size >= 20 ? Math.min(by, 1.3) : by;
        element.style.fontSize = `${size * factor}px`;
        element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
      }
    };
    new MutationObserver(enlarge).observe(document.body, { childList: true, subtree: true });
    enlarge();
  }, scale);
}

async function seriousViolations(page: Page) {
  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Controls too small for a thumb, and words that leave the screen or a button. */
function layoutFaults(page: Page) {
  return page.evaluate(() => {
    const within = (selector) =>
      [...document.querySelectorAll(`[data-testid=app] :is(${selector})`)].filter(
        (element) => !element.closest('[aria-hidden=true]') && element.checkVisibility(),
      );
    const named = (fault) => (element) => `${fault}: ${element.ariaLabel ?? element.textContent}`;
    const isSmall = ({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44;
    const isOutside = (element) => {
      const { left, right } = element.getBoundingClientRect();
      return left < 0 || right > innerWidth;
    };
    const controls =
      'input, textarea, [role=button], [role=radio], [role=switch], [role=link], [role=menuitem]';
    return [
      ...within(controls).filter(isSmall).map(named('small')),
      ...within('[dir=auto]').filter(isOutside).map(named('outside')),
      ...within('[data-testid=button-text]')
        .filter(({ scrollWidth, clientWidth }) => scrollWidth > clientWidth)
        .map(named('cut')),
    ];
  });
}

/** Checks what is on the screen, and leaves a picture of it in the test's results. */
export async function inspect(page: Page, name: string) {
  await page.waitForFunction(() => {
    const dialog = [...document.querySelectorAll('[role=dialog]')].at(-1);
    for (let element = dialog; element; element = element.parentElement) {
      if (getComputedStyle(element).opacity !== '1') return false;
    }
    return true;
  });
  await page.screenshot({ path: test.info().outputPath(`${name}.png`) });
  expect
    .soft([...(await seriousViolations(page)), ...(await layoutFaults(page))], name)
    .toEqual([]);
}
