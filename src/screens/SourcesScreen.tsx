import { DisclaimerPoints } from '../components/shell/DisclaimerPoints';
import {
  BackHeader,
  Disclosure,
  Meta,
  Passage,
  Row,
  RowCard,
  Ruled,
  Screen,
  Section,
  Spread,
  Text,
} from '../components/ui';
import { coverage, publishers } from '../data/coverage';
import { countryName } from '../rules/countries';
import { universityCount } from '../utils/words';

export function SourcesScreen() {
  return (
    <Screen header={<BackHeader title="Disclaimer & Data Sources" />}>
      <DisclaimerPoints />

      <Section
        title="What leaves this phone"
        note="Never your grades, amounts, deadlines or documents.">
        <RowCard>
          <Row
            title="A request for exchange rates"
            meta="Our server is asked for rates against the US dollar. It sees your IP address and keeps nothing."
          />
          <Row
            title="Crash traces"
            meta="If the app crashes, Google’s Firebase Crashlytics gets where in the code, the phone’s model and a random install id. It also counts launches, to tell how often crashes happen."
          />
          <Row
            title="Scanner usage figures"
            meta="Letters are read on this phone by Google’s ML Kit, which sends Google usage and speed figures, but not the picture or its text."
          />
          <Row
            title="Pages you open"
            meta="An official link is an ordinary visit to that website."
          />
        </RowCard>
      </Section>

      <Section title="What we have, by country" note="How many universities have each main figure.">
        <RowCard>
          {coverage().map(({ country, total, figures }) => (
            <Disclosure key={country} title={countryName(country)} meta={universityCount(total)}>
              <Ruled style={{ gap: 6 }}>
                {figures.map(({ name, count }) => (
                  <Spread key={name} accessible>
                    <Text ink="muted">{name}</Text>
                    <Text preset="amount">{`${count} of ${total}`}</Text>
                  </Spread>
                ))}
              </Ruled>
            </Disclosure>
          ))}
        </RowCard>
      </Section>

      <Section title="Publishers and credits">
        <RowCard>
          <Passage label="How the catalogue was made">
            An AI model compiled it in January 2027 from public copies of the publishers’ data and
            pages. Some figures are second-hand, and each says so. None was checked against a live
            page.
          </Passage>
          <Passage label="Open data">
            Names from the Research Organization Registry (CC0). Laureates from the Nobel Foundation
            (CC0). UK government data under the Open Government Licence v3. Australian government
            data under CC BY.
          </Passage>
          <Passage label="Under their own terms">
            QS, Times Higher Education, ShanghaiRanking and UCAS.
          </Passage>
          <Passage label="Compilers">
            IB Post-Secondary Opportunities (CC BY 4.0), Quad, Trakur and EvidaPath.
          </Passage>
          <Passage label="Typeface">Pretendard, under the SIL Open Font Licence.</Passage>
          <Disclosure title="Every publisher" meta="The universities themselves, and these">
            <Ruled>
              <Meta>{publishers().join('\n')}</Meta>
            </Ruled>
          </Disclosure>
        </RowCard>
      </Section>
    </Screen>
  );
}
