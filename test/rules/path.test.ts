import { pathSteps } from '../../src/rules/path';
import { EMPTY_PROFILE } from '../../src/store/slices/profile';
import { deadline, offer, overall } from '../support/examples';

const NOTHING = {
  profile: EMPTY_PROFILE,
  scale: null,
  hasOpenedUniversity: false,
  shortlistCount: 0,
  deadlines: [],
  offers: [],
  markedAwardCount: 0,
  unmarkedAwardCount: 0,
  chosenName: null,
};

test('empty lists finish nothing', () => {
  expect(pathSteps(NOTHING).map(({ state }) => state)).toEqual(Array(7).fill('notStarted'));
});

test.each([
  ['Profile', 'inProgress', { profile: { ...EMPTY_PROFILE, nationality: 'IN' } }],
  [
    'Profile',
    'done',
    { profile: { ...EMPTY_PROFILE, nationality: 'IN', ...overall('ib', '38') }, scale: 84.4 },
  ],
  ['Explore', 'inProgress', { hasOpenedUniversity: true }],
  ['Explore', 'done', { hasOpenedUniversity: true, shortlistCount: 1 }],
  ['Shortlist', 'inProgress', { shortlistCount: 2 }],
  ['Shortlist', 'done', { shortlistCount: 3 }],
  ['Apply', 'inProgress', { deadlines: [deadline(), deadline({ status: 'submitted' })] }],
  ['Apply', 'done', { deadlines: [deadline({ status: 'result' })] }],
  ['Offers', 'inProgress', { offers: [offer(), offer({ housing: null })] }],
  ['Offers', 'done', { offers: [offer()] }],
  ['Aid', 'inProgress', { markedAwardCount: 1 }],
  ['Aid', 'inProgress', { markedAwardCount: 1, unmarkedAwardCount: 1, offers: [offer()] }],
  ['Aid', 'done', { markedAwardCount: 1, offers: [offer()] }],
  ['Decide', 'inProgress', { offers: [offer()] }],
  ['Decide', 'done', { offers: [offer()], chosenName: 'North College' }],
])('%s is %s (case %#)', (name, state, facts) => {
  expect(pathSteps({ ...NOTHING, ...facts }).find(step => step.name === name).state).toBe(state);
});
