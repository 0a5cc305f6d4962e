import { screen } from '@testing-library/react-native';
import { control, launch, openTab, openUniversity, tap } from '../support/drive';
import { overall } from '../support/examples';

async function open(name, section, profile) {
  const phone = await launch({
    profile: { nationality: 'IN', ielts: 6.5, ...overall('ib', '38'), ...profile },
  });
  await openUniversity(name);
  if (section) await openTab(section);
  return phone;
}

test('says where the next pool starts, in the student’s own grades', async () => {
  await open('Waseda University');
  expect(
    screen.getByText(/You are 7.8 above that. Safety starts above 86.6 \(IB 39\)/),
  ).toBeVisible();
});

test('a generous Safety carries its caution', async () => {
  await open('University of Cambridge', null, overall('us-gpa', '3.6'));
  expect(screen.getByText(/^Admits only 14% from abroad/)).toBeVisible();
});

test.each([
  ['University of Edinburgh', /this is an offer rate/],
  ['Monash University', /covers home applicants/],
])('%s says what its country’s rate means', async (name, note) => {
  await open(name);
  expect(screen.getByText(note)).toBeVisible();
});

test('a figure’s sheet gives its scope, the reason for the rate and the publisher', async () => {
  await open('Waseda University');
  await tap('Your tuition');
  expect(screen.root).toHaveTextContent(
    /What it coversFirst year, English-taught.*You are a national of India.*Published byWaseda University, 2027/,
  );
});

test('a second-hand figure says so', async () => {
  await open('American University', 'Applying');
  await tap('As published');
  expect(screen.getByText(/^Second-hand/)).toBeVisible();
});

test('"Not published" leads to the university, which may publish it', async () => {
  const phone = await open('Waseda University');
  await tap('Graduation rate, Not published');
  await tap('Open the university’s website');
  expect(phone.links.openPage).toHaveBeenCalledWith('https://www.waseda.jp/top/en/');
});

test('a visa minimum stands under its own name and enters no total', async () => {
  await open('University of Toronto', 'Costs');
  expect(control('Government’s visa minimum')).toHaveTextContent(/CA\$23,448/);
  expect(control('Yearly total')).toHaveTextContent(/At least CA\$66,110Living cost not published/);
});

test('the other published rates are listed', async () => {
  await open('University of Edinburgh', 'Costs');
  expect(control('Local residents’ tuition')).toHaveTextContent(/£1,820/);
});

test('later-year tuition sits beside tuition in Japan', async () => {
  await open('Waseda University');
  expect(control('Tuition in later years')).toHaveTextContent(/¥1,251,000–1,784,000/);
});

test('a Japanese programme opens to its own figures', async () => {
  await open('Waseda University', 'Degrees');
  await tap('International Liberal Studies (SILS)');
  expect(control('First-year tuition')).toHaveTextContent(/¥1,490,000/);
  expect(control('Applicants')).toHaveTextContent(/1,322/);
  expect(screen.getByText('Japanese language classes are part of the degree.')).toBeVisible();
});

test('a major’s pay is labelled as US pay', async () => {
  await open('Clark University', 'Degrees');
  await tap('Computer Science');
  expect(control('Software Developers')).toHaveTextContent(/US\$135,980US median pay/);
});

test('an English minimum is set against the student’s score', async () => {
  await open('Massachusetts Institute of Technology', 'Applying');
  expect(control('IELTS minimum')).toHaveTextContent(/7.0Your 6.5 is below this/);
});

test('the visa note carries its date', async () => {
  await open('Clark University', 'Applying');
  expect(control('The visa')).toHaveTextContent(/F-1 student visa.*as of 29 Sep 2026/);
});
