import { NavigationContainer } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { ListingRow } from '../../src/components/explore/ListingRow';
import { FigureRow } from '../../src/components/figures/FigureRow';
import { ApplyingSection } from '../../src/components/university/ApplyingSection';
import { CostsSection } from '../../src/components/university/CostsSection';
import { DegreesSection } from '../../src/components/university/DegreesSection';
import { OverviewSection } from '../../src/components/university/OverviewSection';
import { ServicesContext } from '../../src/context/services';
import { createStore } from '../../src/store/createStore';
import { selectListings } from '../../src/store/selectors/listings';
import { fakePhone } from '../fakes/fakePhone';
import { wait } from '../support/drive';
import { overall } from '../support/examples';

const textOf = node => (typeof node === 'string' ? node : node.children.map(textOf).join(' '));

function isHonest(row) {
  const { figure } = row.props;
  if (figure === null) return textOf(row).includes('Not published');
  return /^https?:/.test(figure.url) && textOf(row).includes(`${figure.publisher}, ${figure.year}`);
}

/** Draws the given views of every university, and lists whatever is not honest. */
async function faultsFor(nationality, views) {
  const phone = fakePhone({
    profile: { nationality, residence: 'AE', ielts: 7, ...overall('ib', '38') },
  });
  const store = createStore(phone);
  await wait();
  const wrapper = ({ children }) => (
    <ServicesContext value={phone}>
      <Provider store={store}>
        <NavigationContainer>{children}</NavigationContainer>
      </Provider>
    </ServicesContext>
  );
  render(<></>, { wrapper });

  const listings = [...selectListings(store.getState()).values()];
  expect(listings).toHaveLength(490);
  const faults = listings.flatMap(listing => {
    screen.rerender(views.map((View, index) => <View key={index} listing={listing} />));
    const listRow = textOf(screen.UNSAFE_root.findByType(ListingRow.type));
    return [
      ...screen
        .UNSAFE_getAllByType(FigureRow)
        .filter(row => !isHonest(row))
        .map(textOf),
      ...(textOf(screen.UNSAFE_root).match(/\b(null|undefined|NaN)\b/) ?? []),
      ...(listRow.includes('Not published') === (listing.tuition.figure === null) ? [] : [listRow]),
    ].map(fault => `${listing.university.id}: ${fault}`);
  });
  await wait();
  return faults;
}

test('every figure of all 490 universities shows its source or reads "Not published"', async () => {
  expect(
    await faultsFor('IN', [
      ListingRow,
      OverviewSection,
      CostsSection,
      DegreesSection,
      ApplyingSection,
    ]),
  ).toEqual([]);
}, 600_000);

test.each(['US', 'DE', 'GB', 'JP', null])(
  'so does every cost for a national of %s',
  async nationality => {
    expect(await faultsFor(nationality, [ListingRow, CostsSection])).toEqual([]);
  },
);
