import { expect, test } from '@playwright/test';
import { drive } from './drive';

test('a new student reaches the cheaper offer in their own currency, and it survives a reload', async ({
  page,
}) => {
  const { tap, type, pick, openTab, text } = drive(page);

  async function addOffer(university, years, tuition, housing) {
    await tap('Add offer');
    await type('University', university);
    await tap(years, 'radio');
    await type('Tuition', tuition);
    await type('Housing', housing);
    await tap('Save offer');
  }

  await page.goto('/');
  await tap('Accept');
  await pick('Nationality', 'India');
  await tap('Next');
  await pick('Grading system', 'IB Diploma');
  await type('Total out of 45, with core points', '38');
  await tap('Next');
  await tap('Finish');

  await openTab('Explore');
  await type('Search universities', 'clark');
  await tap(/^Clark University.*Safety, tuition US\$61,140/);
  await tap('Add to shortlist');
  await tap('Back');

  await openTab('Offers');
  await addOffer('Clark University', '4', '30,000', '10,000');
  await addOffer('University of Bristol', '3', '25,000', '10,000');
  await tap('Compare');
  await expect(text('Bristol, by ₹18,00,000')).toBeVisible();

  await expect.poll(() => page.evaluate(() => localStorage.almaway)).toContain('fetchedAt');
  await page.reload();
  await openTab('Offers');
  await expect(text('Bristol, by ₹18,00,000')).toBeVisible();
  await openTab('Shortlist');
  await expect(page.getByRole('img', { name: 'Safety: 1' })).toBeVisible();
});
