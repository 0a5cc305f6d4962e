import { FIELD_LABELS } from '../../constants/labels';
import { useServices } from '../../context/services';
import { monthName } from '../../rules/days';
import { creditOf, NOT_PUBLISHED } from '../../rules/figures';
import type { Programme } from '../../types/university';
import { countOf, dotted, listOf } from '../../utils/words';
import { FigureRow } from '../figures/FigureRow';
import { Disclosure, Passage, Row, RowCard } from '../ui';

export function ProgrammeCard({
  programme,
  startsOpen,
}: {
  programme: Programme;
  startsOpen: boolean;
}) {
  const { links } = useServices();
  const { url: website, years, note } = programme;
  const intake = listOf(programme.intakeMonths.map(monthName), 'or');
  const length = years === null ? null : countOf(years, 'year');
  return (
    <RowCard>
      <Disclosure
        title={programme.name}
        meta={dotted(programme.school, length, intake && `Starts in ${intake}`)}
        startsOpen={startsOpen}>
        <Passage label="Degree">{programme.degree ?? NOT_PUBLISHED}</Passage>
        {!length && <Passage label="Length">{NOT_PUBLISHED}</Passage>}
        {!intake && <Passage label="Starts in">{NOT_PUBLISHED}</Passage>}
        <FigureRow name="First-year tuition" figure={programme.tuition} website={website} />
        <FigureRow
          name={FIELD_LABELS.admissionFee}
          figure={programme.admissionFee}
          website={website}
        />
        {note && <Passage label="Good to know">{note}</Passage>}
        <FigureRow name={FIELD_LABELS.ieltsMin} figure={programme.ieltsMin} website={website} />
        <FigureRow name={FIELD_LABELS.toeflMin} figure={programme.toeflMin} website={website} />
        {programme.applicants && (
          <FigureRow name="Applicants" figure={programme.applicants} website={website} />
        )}
        {programme.admitted && (
          <FigureRow name="Admitted" figure={programme.admitted} website={website} />
        )}
        <Passage label="Japanese">
          {programme.hasJapaneseClasses
            ? 'Japanese language classes are part of the degree.'
            : 'No Japanese is required.'}
        </Passage>
        <Row
          title="Official page"
          meta={creditOf(programme)}
          trailingIcon="open-outline"
          onPress={() => links.openPage(website)}
        />
      </Disclosure>
    </RowCard>
  );
}
