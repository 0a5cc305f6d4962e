import { useState } from 'react';
import { FEWEST_SUBJECTS, formatScale, scaleFor, scoreGrades } from '../../rules/grades/scale';
import { GRADING_SYSTEMS } from '../../rules/grades/systems';
import type { GradingSystem, GradingSystemId } from '../../types/grading';
import type { SubjectGrade } from '../../types/saved';
import { Card, Fill, Meta, ProgressBar, Spread, Text, TextButton } from '../ui';
import { ScaleSheet } from './ScaleSheet';

function describeBasis(system: GradingSystem, grades: SubjectGrade[]): string {
  const counted = scoreGrades(system, grades).filter(entry => entry.isCounted);
  if (system.kind === 'overall')
    return counted[0]
      ? `From ${system.shortName} ${counted[0].grade}`
      : 'Enter your result to see it.';
  return counted.length < FEWEST_SUBJECTS
    ? `Enter at least ${FEWEST_SUBJECTS} subjects to see it.`
    : `The mean of your best ${counted.length} subjects`;
}

/** The student's grades on the app's one scale. */
export function ScaleCard({
  systemId,
  grades,
}: {
  systemId: GradingSystemId;
  grades: SubjectGrade[];
}) {
  const [isExplaining, setIsExplaining] = useState(false);
  const system = GRADING_SYSTEMS[systemId];
  const scale = scaleFor(systemId, grades);
  return (
    <Card style={{ paddingBottom: 4 }}>
      <Spread accessible>
        <Text preset="strong">Academic strength</Text>
        {scale !== null && (
          <Text preset="keyNumber">
            {formatScale(scale)}
            <Meta> of 100</Meta>
          </Text>
        )}
      </Spread>
      <ProgressBar share={(scale ?? 0) / 100} />
      <Spread>
        <Fill>
          <Meta>{describeBasis(system, grades)}</Meta>
        </Fill>
        <TextButton label="How it works" onPress={() => setIsExplaining(true)} />
      </Spread>
      {isExplaining && (
        <ScaleSheet system={system} grades={grades} onClose={() => setIsExplaining(false)} />
      )}
    </Card>
  );
}
