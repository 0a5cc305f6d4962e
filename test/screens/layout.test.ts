import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { control, launch, openTab, setScreen, tap } from '../support/drive';
import { offer } from '../support/examples';

const ancestorsOf = element => (element ? [element, ...ancestorsOf(element.parent)] : []);
const viewsAround = text =>
  ancestorsOf(screen.getByText(text)).filter(({ type }) => type === 'View');
const styleOf = view => StyleSheet.flatten(view.props.style) ?? {};

function directionBetween(first, second) {
  const shared = viewsAround(first).find(view => viewsAround(second).includes(view));
  return styleOf(shared).flexDirection ?? 'column';
}

describe.each([
  [1, 'row'],
  [2, 'column'],
])('at %d times the text size', (fontScale, direction) => {
  beforeEach(async () => {
    setScreen({ fontScale });
    await launch({ offers: [offer()] });
  });

  test(`a step and its badge form a ${direction}`, () => {
    expect(directionBetween('1 entered', 'Done')).toBe(direction);
  });

  test(`a pair of buttons forms a ${direction}`, async () => {
    await tap('Decide');
    expect(directionBetween('What-If', 'Choose an offer')).toBe(direction);
  });
});

test('from 768 points wide, a university opens beside the list', async () => {
  setScreen({ width: 768 });
  await launch();
  await openTab('Explore');
  await tap('Stanford University');
  expect(screen.getByText('Where you stand')).toBeVisible();
  expect(control('Imperial College London')).toBeVisible();
});

test.each([
  [767, '100%'],
  [768, '50%'],
])('at %d points wide, each offer in Compare takes %s', async (width, share) => {
  setScreen({ width });
  await launch({ offers: ['North', 'South'].map(universityName => offer({ universityName })) });
  await tap('Decide');
  expect(
    viewsAround('North')
      .map(view => styleOf(view).width)
      .find(Boolean),
  ).toBe(share);
});
