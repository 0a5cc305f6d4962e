import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { drive } from './drive';

// The way to each screen, as the labels to tap. A label's prefix gives its role if not a button.
const FIRST_OPEN = [
  [],
  ['Accept'],
  ['Accept', 'Later', 'tab:Shortlist'],
  ['Accept', 'Later', 'tab:Offers'],
];
const WITH_SAMPLE = [
  ['tab:Path'],
  ['tab:Explore'],
  ['tab:Explore', 'Country filter'],
  ['tab:Explore', 'Tuition filter'],
  ['tab:Explore', 'Scholarships'],
  ['tab:Explore', 'Scholarships', 'Nanyang'],
  ['tab:Shortlist'],
  ['tab:Shortlist', 'Side by side'],
  ['tab:Shortlist', 'Waseda University,'],
  ['tab:Shortlist', 'Waseda University,', 'Your tuition'],
  ['tab:Shortlist', 'Waseda University,', 'tab:Costs'],
  ['tab:Shortlist', 'Waseda University,', 'tab:Degrees'],
  ['tab:Shortlist', 'Waseda University,', 'tab:Applying'],
  ['tab:Shortlist', 'tab:Timeline'],
  ['tab:Shortlist', 'tab:Deadlines'],
  ['tab:Shortlist', 'tab:Deadlines', 'Add deadline'],
  ['tab:Offers'],
  ['tab:Offers', 'Add offer', 'picture:Scan'],
  ['tab:Offers', 'Compare', 'Show the sum'],
  ['tab:Offers', 'What-If'],
  ['tab:Offers', 'Aid Optimizer'],
  ['tab:Offers', 'Document Vault'],
  ['tab:Offers', 'Document Vault', 'picture:Photos'],
  ['tab:Offers', 'Document Vault', 'picture:Photos', 'Save details', 'icon, Other'],
  ['tab:Profile'],
  ['tab:Profile', 'Grades and tests'],
  ['tab:Profile', 'Money'],
  ['tab:Profile', 'Parent Dashboard'],
  ['tab:Profile', 'Settings'],
  ['tab:Profile', 'Settings', 'Disclaimer'],
  ['tab:Profile', 'Settings', 'Delete All My Data'],
  ['tab:Profile', 'Settings', 'Delete All My Data', 'Delete all of this'],
];

const ROUTES = [
  ...FIRST_OPEN.map(steps => ({ start: '/', steps })),
  ...WITH_SAMPLE.map(steps => ({ start: '/?sample', steps })),
];

async function follow(page, { start, steps }) {
  const { tap, pickPicture } = drive(page);
  await page.goto(start);
  await page.getByRole('heading').first().waitFor();
  for (const step of steps) {
    const [name, role] = step.split(':').reverse();
    await (role === 'picture' ? pickPicture(name) : tap(name, role));
  }
  await page.waitForLoadState('networkidle');
  await page.waitForFunction(() => document.getAnimations().length === 0);
}

async function seriousViolations(page) {
  // Scrolling by keyboard is a browser's concern, and the app ships only to phones.
  const { violations } = await new AxeBuilder({ page })
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

const smallTargets = page =>
  page
    .locator(
      '[role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=combobox], input',
    )
    .filter({ visible: true })
    .evaluateAll(controls =>
      controls
        .filter(control => Math.min(control.offsetWidth, control.offsetHeight) < 44)
        .map(control => `too small: ${control.ariaLabel}`),
    );

test.describe.configure({ mode: 'parallel' });

for (const route of ROUTES) {
  test(`${[route.start, ...route.steps].join(' > ')} is accessible`, async ({ page }) => {
    await follow(page, route);
    expect([...(await seriousViolations(page)), ...(await smallTargets(page))]).toEqual([]);
  });
}
