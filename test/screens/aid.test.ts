import { screen } from '@testing-library/react-native';
import { control, controls, launch, openTab, tap } from '../support/drive';
import { offer, overall } from '../support/examples';

const THINK_BIG = /^Think Big/;
const bristol = offer({
  universityId: 'bristol.ac.uk',
  universityName: 'University of Bristol',
  currency: 'GBP',
  years: 3,
  tuition: 32000,
});
const medicine = offer({ universityName: 'South', years: 6, tuition: 33000 });
let phone;

beforeEach(async () => {
  phone = await launch({
    offers: [medicine, bristol],
    profile: { nationality: 'IN', displayCurrency: 'USD', ...overall('ib', '38') },
  });
});

describe('Scholarships', () => {
  beforeEach(async () => {
    await openTab('Explore');
    await tap('Scholarships');
  });

  test('lists all 31, the matched first', () => {
    const rows = controls(/, /);
    expect(rows).toHaveLength(31);
    expect(rows[0]).toHaveTextContent(/^Think Big.*Open to nationals of India. Usable at Bristol/);
  });

  test('an award shows each condition as met or still to check', async () => {
    await tap(THINK_BIG);
    expect(screen.root).toHaveTextContent(
      /DeadlineApply by 19 Mar 2027MetOther conditions.*To check/,
    );
  });

  test('an award links to its official page', async () => {
    await tap(THINK_BIG);
    await tap('Open the official page');
    expect(phone.links.openPage).toHaveBeenCalledWith(expect.stringContaining('bristol.ac.uk'));
  });
});

describe('the Aid Optimizer', () => {
  beforeEach(async () => {
    await openTab('Offers');
    await tap('Aid Optimizer');
  });

  test('ranks by the first four years, counting no award that is not yet won', () => {
    expect(screen.getByText('Bristol, by US$12,000')).toBeVisible();
  });

  test('shows a longer degree’s whole cost beside them', () => {
    expect(screen.getByText('First 4 years. All 6: US$198,000')).toBeVisible();
  });

  test('gives the extra yearly grant that would match the cheapest', () => {
    expect(
      screen.getByText(/^Another US\$3,000 of grant a year would match Bristol/),
    ).toBeVisible();
  });

  test.each(['I have applied', 'Skip it'])('lists a matched award until "%s"', async button => {
    expect(control(THINK_BIG)).toBeVisible();
    await tap(THINK_BIG);
    await tap(button);
    await tap('Back');
    expect(controls(THINK_BIG)).toEqual([]);
  });
});
