import { detailOf } from '../../data/details';
import { describeUniversity } from '../../rules/description';
import { NOT_PUBLISHED } from '../../rules/figures';
import type { Listing } from '../../rules/listing';
import { dotted } from '../../utils/words';
import { FactRow } from '../figures/FactRow';
import { FigureRow } from '../figures/FigureRow';
import { Callout, RowCard, Section } from '../ui';
import { fieldOf, RANKING_BODIES, worldRankOf } from './namedFigures';
import { PublishedRows } from './PublishedRows';
import { StandingCard } from './StandingCard';
import { YearlyCostRows } from './YearlyCostRows';

export function OverviewSection({ listing }: { listing: Listing }) {
  const { university } = listing;
  const detail = detailOf(university);
  return (
    <>
      <StandingCard listing={listing} />
      <RowCard>
        <YearlyCostRows listing={listing} />
        <FigureRow {...fieldOf(university, 'acceptanceRate')} />
        <FigureRow {...fieldOf(university, 'gradRate')} />
        <FigureRow {...fieldOf(university, 'medianEarnings')} />
      </RowCard>

      <Section title="Rankings and size" note={describeUniversity(detail) ?? undefined}>
        <RowCard>
          {RANKING_BODIES.map(body => (
            <FigureRow key={body} {...worldRankOf(university, body)} />
          ))}
          <PublishedRows
            university={university}
            fields={['students', 'undergraduates', 'internationalShare']}
          />
        </RowCard>
      </Section>

      <Section
        title="Notable faculty"
        note="The latest Nobel laureates who worked here at the time of the award.">
        {detail.laureates.length === 0 ? (
          <Callout>{`${NOT_PUBLISHED}: the Nobel Foundation’s list names none here.`}</Callout>
        ) : (
          <RowCard>
            {detail.laureates.map(laureate => (
              <FactRow
                key={laureate.url}
                title={laureate.name}
                fact={{
                  ...laureate,
                  text: dotted(
                    `${laureate.honour}, ${laureate.year}`,
                    laureate.died && `Died ${laureate.died}`,
                  ),
                }}
              />
            ))}
          </RowCard>
        )}
      </Section>
    </>
  );
}
