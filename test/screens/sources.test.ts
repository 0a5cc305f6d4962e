import { screen } from '@testing-library/react-native';
import { launch, openSettings, tap } from '../support/drive';

beforeEach(async () => {
  await launch();
  await openSettings();
  await tap('Disclaimer & Data Sources');
});

test('a country’s coverage is counted from the catalogue', async () => {
  await tap('Japan, 35 universities');
  expect(screen.root).toHaveTextContent(/Acceptance rate2 of 35International tuition33 of 35/);
});

test('the publishers are credited', async () => {
  await tap('Every publisher');
  expect(screen.getByText(/U.S. Bureau of Labor Statistics/)).toBeVisible();
});

test('everything that leaves the phone is listed', () => {
  expect(screen.root).toHaveTextContent(/exchange rates.*Crashlytics.*ML Kit/);
});
