import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { App } from '../../App';
import { fakePhone } from '../fakes/fakePhone';

// Drives the whole app as a person would: by role and label. It is noon on Thursday 7 January 2027.

export function setScreen(overrides = {}) {
  const size = { width: 390, height: 844, scale: 3, fontScale: 1, ...overrides };
  Dimensions.set({ window: size, screen: size });
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 7, 12) });
  setScreen();
});

export const wait = (milliseconds = 200) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

export async function launchOn(phone) {
  render(<App services={phone} />);
  await wait();
  await wait();
  return phone;
}

/** Opens the app with the given data already saved, or on a fresh install for null. */
export const launch = saved => launchOn(fakePhone(saved));

export function restart(phone) {
  screen.unmount();
  return launchOn(phone);
}

/** A string matches a whole label, or its first comma-separated parts. */
const labelled = name =>
  typeof name === 'string' ? new RegExp(`^${name.replace(/[$*()+?.]/g, '\\$&')}($|, )`) : name;

export const control = (name, role = 'button') => screen.getByRole(role, { name: labelled(name) });
export const controls = (name, role = 'button') =>
  screen.queryAllByRole(role, { name: labelled(name) });
export const labelOf = element => element.props.accessibilityLabel ?? element.props['aria-label'];

export async function tap(name, role) {
  await userEvent.press(control(name, role));
  await wait();
}

export const openTab = name => tap(name, 'tab');
export const choose = name => tap(name, 'radio');
export const field = label => screen.getByLabelText(label);

export async function type(label, text) {
  await userEvent.paste(field(label), text);
  await wait();
}

/** Picks from a dropdown, searching first when it is a long one. */
export async function pick(label, option) {
  await tap(label, 'combobox');
  if (screen.queryByLabelText('Search the list')) await type('Search the list', option);
  await choose(option);
}

export async function search(query) {
  await openTab('Explore');
  await type('Search universities', query);
}

export async function openUniversity(name) {
  await search(name);
  await tap(name);
}

export async function addOffer(university, years, amounts) {
  await openTab('Offers');
  await tap('Add offer');
  await type('University', university);
  await choose(String(years));
  for (const [label, text] of Object.entries(amounts)) await type(label, text);
  await tap('Save offer');
}

export async function openSettings() {
  await openTab('Profile');
  await tap('Settings');
}

export async function leaveAppFor(phone, seconds) {
  act(() => phone.lifecycle.become('background'));
  jest.setSystemTime(Date.now() + seconds * 1000);
  act(() => phone.lifecycle.become('active'));
  await wait();
}
