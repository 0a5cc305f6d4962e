import { formatScale, scoreGrades } from '../../rules/grades/scale';
import type { GradingSystem } from '../../types/grading';
import type { SubjectGrade } from '../../types/saved';
import { Badge, Row, Rows, Section, Sheet, Text, Wrap } from '../ui';

interface ScaleSheetProps {
  system: GradingSystem;
  grades: SubjectGrade[];
  onClose(): void;
}

/** Which grades counted, and the table that turned them into points. */
export function ScaleSheet({ system, grades, onClose }: ScaleSheetProps) {
  const table = system.kind === 'letters' ? system.grades : system.line;
  const tableNote =
    system.kind === 'letters'
      ? system.legend
      : 'A result between two of these earns points in proportion.';
  return (
    <Sheet title="How your strength is worked out" onClose={onClose}>
      <Text ink="muted">
        This scale is Almaway’s own, not an official conversion.
        {system.kind !== 'overall' &&
          ` It is the mean of the points for up to ${system.best} of your best subjects.`}
      </Text>
      <Rows>
        {scoreGrades(system, grades).map(({ subject, grade, points, isCounted }, place) => (
          <Row
            key={place}
            title={subject ? `${subject}: ${grade}` : grade}
            meta={isCounted ? 'Counted' : 'Not counted'}
            value={`${formatScale(points)} points`}
          />
        ))}
      </Rows>
      <Section title={`Points for ${system.name}`} note={tableNote}>
        <Wrap>
          {table.map(([grade, points]) => (
            <Badge key={grade} tone="muted" label={`${grade} = ${points}`} />
          ))}
        </Wrap>
      </Section>
    </Sheet>
  );
}
