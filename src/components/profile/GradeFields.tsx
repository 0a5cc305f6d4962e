import { useMemo } from 'react';
import { View } from 'react-native';
import type { GradesValues } from '../../rules/forms/gradesForm';
import { rangeOf } from '../../rules/grades/line';
import type { GradingSystem } from '../../types/grading';
import { FormNumber, FormSelect, FormText, type FormControl } from '../form/fields';
import { Fill, IconButton, Inline, Rest, Spread } from '../ui';

/** Brings the remove button down past the labels, level with the boxes. */
const LABEL_HEIGHT = 24;

interface GradeFieldsProps {
  control: FormControl<GradesValues>;
  system: GradingSystem;
  index: number;
  onRemove(): void;
}

/** One line of grades: the overall result, or a subject and its grade. */
export function GradeFields({ control, system, index, onRemove }: GradeFieldsProps) {
  const letters = useMemo(
    () =>
      system.kind === 'letters'
        ? system.grades.map(([grade]) => ({ value: grade, label: grade }))
        : [],
    [system],
  );
  const name = `grades.${index}.grade` as const;
  if (system.kind === 'overall')
    return <FormNumber control={control} name={name} label={system.resultLabel} />;

  const place = index + 1;
  return (
    <Inline gap="none" align="flex-start">
      <Rest>
        <Spread align="flex-start">
          <Fill>
            <FormText
              control={control}
              name={`grades.${index}.subject`}
              label={`Subject ${place}`}
              placeholder="Optional"
            />
          </Fill>
          <Fill>
            {system.kind === 'letters' ? (
              <FormSelect
                control={control}
                name={name}
                label={`Grade ${place}`}
                options={letters}
              />
            ) : (
              <FormNumber
                control={control}
                name={name}
                label={`Mark ${place}`}
                placeholder={`Out of ${rangeOf(system.line).highest}`}
              />
            )}
          </Fill>
        </Spread>
      </Rest>
      <View style={{ marginTop: LABEL_HEIGHT }}>
        <IconButton label={`Remove subject ${place}`} icon="close" ink="muted" onPress={onRemove} />
      </View>
    </Inline>
  );
}
