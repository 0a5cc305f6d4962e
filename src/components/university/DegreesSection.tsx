import { JAPAN_COVERAGE } from '../../constants/labels';
import { detailOf, majorsOf } from '../../data/details';
import type { Listing } from '../../rules/listing';
import { countOf, listOf } from '../../utils/words';
import { FactRow } from '../figures/FactRow';
import { FigureRow } from '../figures/FigureRow';
import { Passage, RowCard, Section } from '../ui';
import { MajorsList } from './MajorsList';
import { NotPublished } from './NotPublished';
import { ProgrammeCard } from './ProgrammeCard';
import { PublishedRows } from './PublishedRows';

export function DegreesSection({ listing: { university } }: { listing: Listing }) {
  const { website, subjects } = university;
  const detail = detailOf(university);
  const { programmes, teaching, subjectRankings } = detail;
  const majors = majorsOf(detail);

  return (
    <>
      {programmes.length > 0 && (
        <Section title={`${countOf(programmes.length, 'degree')} in English`} note={JAPAN_COVERAGE}>
          {(detail.tuitionLaterYears ?? detail.compulsoryFees) && (
            <RowCard>
              <PublishedRows
                university={university}
                fields={['tuitionLaterYears', 'compulsoryFees']}
              />
            </RowCard>
          )}
          {programmes.map((programme, index) => (
            <ProgrammeCard key={index} programme={programme} startsOpen={programmes.length === 1} />
          ))}
        </Section>
      )}

      <Section title="Subjects">
        {subjects ? (
          <RowCard>
            {teaching ? (
              <FactRow title={teaching.text} fact={{ ...teaching, text: listOf(subjects) }} />
            ) : (
              <Passage label="In the degrees above">{listOf(subjects)}</Passage>
            )}
          </RowCard>
        ) : (
          <NotPublished name="Subjects taught" website={website} />
        )}
      </Section>

      <Section
        title="Majors and pay"
        note="Pay is for US workers in related careers, not for this university’s graduates.">
        {majors.length > 0 ? (
          <MajorsList majors={majors} website={website} />
        ) : (
          <NotPublished name="Majors" website={website} />
        )}
      </Section>

      <Section title="Subject rankings">
        {subjectRankings.length > 0 ? (
          <RowCard>
            {subjectRankings.map(({ name, rank }) => (
              <FigureRow key={name} name={name} figure={rank} website={website} />
            ))}
          </RowCard>
        ) : (
          <NotPublished name="Ranks by subject" website={website} />
        )}
      </Section>
    </>
  );
}
