import { fireEvent } from '@testing-library/react-native';
import { Profiler as MockProfiler } from 'react';
import { load } from '../../src/data/bundle';
import { field, launch, openTab, search, tap, type } from '../support/drive';
import { deadline, offer, shortlistOf } from '../support/examples';

const mockRedrawn = [];

// Wraps each piece of text in a React Profiler, to see which ones render.
jest.mock('../../src/components/ui/Text', () => {
  const kit = jest.requireActual('../../src/components/ui/Text');
  const Text = props => (
    <MockProfiler id="text" onRender={() => mockRedrawn.push(props.children)}>
      <kit.Text {...props} />
    </MockProfiler>
  );
  return { ...kit, Text };
});

async function redrawnBy(action, watched) {
  mockRedrawn.length = 0;
  await action();
  return watched.filter(text => mockRedrawn.includes(text));
}

test('a keystroke in Explore redraws neither unchanged rows nor other tabs', async () => {
  await launch();
  await search('imperial');
  const redrawn = await redrawnBy(
    () => type('Search universities', 'imperial c'),
    ['Country', 'Imperial College London', 'Decide'],
  );
  expect(redrawn).toEqual(['Country']);
});

test('a What-If slider step redraws only its own lever and its own offer', async () => {
  await launch({
    offers: [
      offer({ universityName: 'North', tuition: 20000 }),
      offer({ universityName: 'South', tuition: 30000, currency: 'GBP' }),
    ],
  });
  await openTab('Offers');
  await tap('What-If');
  const slide = () => fireEvent(field('Grant a year, slider'), 'valueChange', 100);
  const redrawn = await redrawnBy(slide, [
    'Grant a year',
    'US$79,600',
    'US$150,000',
    'Living cost a year',
    '1 GBP',
    'Aid Optimizer',
  ]);
  expect(redrawn).toEqual(['Grant a year', 'US$79,600']);
});

test('no detail data is loaded at launch, or by any tab', async () => {
  const loadDetails = jest.spyOn(load, 'details');
  await launch({
    shortlist: shortlistOf('mit.edu'),
    offers: [offer({ universityId: 'mit.edu' })],
    deadlines: [deadline()],
  });
  for (const tab of ['Explore', 'Shortlist', 'Offers', 'Profile']) await openTab(tab);
  expect(loadDetails).not.toHaveBeenCalled();
});
