import { DisclaimerPoints } from '../components/shell/DisclaimerPoints';
import {
  BackHeader,
  Disclosure,
  Meta,
  Passage,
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
