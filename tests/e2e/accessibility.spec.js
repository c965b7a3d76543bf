import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { openState } from './preview';
import { SCREEN_STATES } from './states';

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(`${colorScheme} theme`, () => {
    test.use({ colorScheme });

    for (const state of SCREEN_STATES) {
      test(`${state.name} has no serious or critical axe violation`, async ({ page }) => {
        await openState(page, state);

        expect(await listSeriousViolations(page)).toEqual([]);
      });
    }
  });
}
