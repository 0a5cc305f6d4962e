import { VISA_TOPIC_LABELS } from '../../constants/labels';
import { detailOf, visaNoteFor } from '../../data/details';
import { publishedDeadlinesOf } from '../../data/publishedDeadlines';
import { useAppSelector } from '../../hooks/store';
import { countryInSentence } from '../../rules/countries';
import { formatDay } from '../../rules/days';
import { checkScore } from '../../rules/english';
import { RATE_NOTES } from '../../rules/explainPool';
import type { Listing } from '../../rules/listing';
import { selectProfile } from '../../store/selectors/student';
import type { University } from '../../types/university';
import { PublishedDeadlineRow } from '../deadlines/PublishedDeadlineRow';
import { FactRow } from '../figures/FactRow';
import { FigureRow } from '../figures/FigureRow';
import { Passage, RowCard, Section } from '../ui';
import { fieldOf } from './namedFigures';
import { PublishedRows } from './PublishedRows';

const ESSAY_ADVICE =
  'Answer the question that is asked. Choose one or two things you really did, and say what they taught you. Write it yourself, then read it aloud and cut whatever anyone could have written.';

interface EnglishRowProps {
  university: University;
  field: 'ieltsMin' | 'toeflMin' | 'toeflBandMin';
  score: number | null;
}

function EnglishRow({ university, field, score }: EnglishRowProps) {
  const check = checkScore(score, detailOf(university)[field]);
  return (
    <FigureRow
      {...fieldOf(university, field)}
      note={check && { text: check.text, ink: check.isMet ? 'good' : 'caution' }}
    />
  );
}

export function ApplyingSection({ listing: { university } }: { listing: Listing }) {
  const { nationality, ielts, toefl, toeflBand } = useAppSelector(selectProfile);
  const { country, website } = university;
  const { essayFacts } = detailOf(university);
  const deadlines = publishedDeadlinesOf(university);

  return (
    <>
      <Section
        title="Getting in"
        note={university.acceptanceRate ? RATE_NOTES[country] : undefined}>
        <RowCard>
          <FigureRow {...fieldOf(university, 'acceptanceRate')} />
          <PublishedRows university={university} fields={['acceptanceRateIntl', 'satRange']} />
          <EnglishRow university={university} field="ieltsMin" score={ielts} />
          <EnglishRow university={university} field="toeflMin" score={toefl} />
          <EnglishRow university={university} field="toeflBandMin" score={toeflBand} />
        </RowCard>
      </Section>

      <Section title="Deadlines">
        <RowCard>
          {deadlines.map(deadline => (
            <PublishedDeadlineRow key={`${deadline.title} ${deadline.due}`} deadline={deadline} />
          ))}
          {deadlines.length === 0 && (
            <FigureRow name="Application dates" figure={null} website={website} />
          )}
        </RowCard>
      </Section>

      <Section title="Essay guide">
        <RowCard>
          {essayFacts.map(fact => (
            <FactRow key={fact.text} title="As published" fact={fact} />
          ))}
          {essayFacts.length === 0 && (
            <FigureRow name="Essay requirements" figure={null} website={website} />
          )}
          <Passage label="Almaway’s own advice">{ESSAY_ADVICE}</Passage>
        </RowCard>
      </Section>

      <Section
        title={`Visa note for ${countryInSentence(country)}`}
        note={
          nationality === country
            ? 'This is for students from other countries.'
            : 'Rules change. Check the official page before you apply.'
        }>
        <RowCard>
          {visaNoteFor(country).map(fact => (
            <FactRow
              key={fact.text}
              title={VISA_TOPIC_LABELS[fact.topic]}
              fact={fact}
              credit={`${fact.publisher}, as of ${formatDay(fact.checkedOn)}`}
            />
          ))}
        </RowCard>
      </Section>
    </>
  );
}
