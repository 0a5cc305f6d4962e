import { screen } from '@testing-library/react-native';
import {
  addOffer,
  choose,
  control,
  launch,
  openTab,
  openUniversity,
  pick,
  tap,
  type,
} from '../support/drive';

// Three students, each from the first open to a chosen offer.

async function startAs(nationality) {
  await launch(null);
  await tap('Accept');
  await pick('Nationality', nationality);
}

async function finishWithBudget(budget) {
  await tap('Next');
  await type('Yearly budget', budget);
  await tap('Finish');
}

async function shortlist(name, tuition) {
  await openUniversity(name);
  expect(control('Your tuition')).toHaveTextContent(tuition);
  await tap('Add to shortlist');
  await tap('Back');
}

async function chooseOffer(name) {
  await tap('Choose an offer');
  await choose(name);
  await tap('Back');
  await openTab('Path');
  expect(control(`Your choice, ${name}`)).toBeVisible();
}

test('an Indian CBSE student weighs the US, the UK and Singapore in rupees', async () => {
  await startAs('India');
  await tap('Next');
  await pick('Grading system', 'Indian CBSE or ISC');
  for (const [index, mark] of ['95', '92%', '90', '88', '85'].entries())
    await type(`Mark ${index + 1}`, mark);
  await finishWithBudget('₹30,00,000');

  await shortlist('Clark University', /US\$61,140.*International/);
  await shortlist('University of Edinburgh', /£31,100–40,900.*Example courses/);
  await shortlist('Nanyang Technological University', /S\$36,350–45,600/);

  await addOffer('Clark University', 4, { Tuition: '61,140', Housing: '13,700', Grant: '30,000' });
  await addOffer('University of Edinburgh', 4, { Tuition: '31,100', Housing: '13,900' });
  await addOffer('Nanyang Technological University', 4, {
    Tuition: '40,000',
    Housing: '12,000',
    Grant: '18,000',
  });
  await tap('Compare');
  expect(screen.getByText('NTU, by ₹56,44,800')).toBeVisible();
  expect(screen.getByText('₹15,00,000 a year over your budget')).toBeVisible();
  await chooseOffer('Nanyang Technological University');
});

test('a Californian weighs a UC, another state’s public university and a private college', async () => {
  await startAs('United States');
  await choose('In-State');
  await pick('Your state', 'California');
  await tap('Next');
  await pick('Grading system', 'US GPA (unweighted)');
  await type('Unweighted GPA, out of 4', '3.8');
  await finishWithBudget('$45,000');

  await shortlist('University of California, Berkeley', /US\$17,198.*In-State/);
  await shortlist('University of Arizona', /US\$43,068.*Out-of-State/);
  await shortlist('Clark University', /US\$61,140/);

  await addOffer('University of California, Berkeley', 4, { Tuition: '17,000', Housing: '26,000' });
  await addOffer('University of Arizona', 4, {
    Tuition: '43,000',
    Housing: '15,000',
    Loan: '20,000',
  });
  await addOffer('Clark University', 4, { Tuition: '61,000', Housing: '14,000', Grant: '33,000' });
  await tap('Compare');
  expect(screen.getByText('Clark, by US$4,000')).toBeVisible();
  await chooseOffer('University of California, Berkeley');
});

test('a German IB student weighs the Netherlands, Ireland and Japan in euros', async () => {
  await startAs('Germany');
  await tap('Next');
  await pick('Grading system', 'IB Diploma');
  await type('Total out of 45, with core points', '36');
  await finishWithBudget('18.000 €');

  await shortlist('Erasmus University Rotterdam', /€2,771.*EU tuition/);
  await shortlist('Dublin City University', /€2,350.*EU tuition/);
  await shortlist('Waseda University', /¥1,051,000–1,584,000/);

  await addOffer('Erasmus University Rotterdam', 3, { Tuition: '2.771', Housing: '14.000' });
  await addOffer('Dublin City University', 4, { Tuition: '2.350,00' });
  await addOffer('Waseda University', 4, {
    Tuition: '1.500.000',
    Housing: '1 200 000',
    'One-off cost': '300.000',
  });
  await tap('Compare');
  expect(screen.getByText('Erasmus University Rotterdam, by €16,287')).toBeVisible();
  expect(screen.getByText('At least €9,400')).toBeVisible();
  await chooseOffer('Erasmus University Rotterdam');
});
