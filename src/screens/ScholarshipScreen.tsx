import { AWARD_BADGES } from '../components/awards/badges';
import { ConditionRow } from '../components/awards/ConditionRow';
import { FigureValue } from '../components/figures/FigureValue';
import { OfficialPageButton, SourcePassages } from '../components/figures/SourceSheet';
import {
  BackHeader,
  Badge,
  Button,
  Card,
  Column,
  Heading,
  Meta,
  Passage,
  RowCard,
  Screen,
  Section,
  Pair,
  Text,
  Wrap,
} from '../components/ui';
import { useAppDispatch, useAppSelector } from '../hooks/store';
import type { ScreenProps } from '../navigation/routes';
import { selectAwardMarks, selectAwardMatches } from '../store/selectors/awards';
import { awardMarked } from '../store/slices/awardMarks';
import type { AwardMark } from '../types/saved';
import { countOf, listOf } from '../utils/words';

export function ScholarshipScreen({ route }: ScreenProps<'Scholarship'>) {
  const { id } = route.params;
  const dispatch = useAppDispatch();
  const match = useAppSelector(selectAwardMatches).find(({ award }) => award.id === id);
  const mark = useAppSelector(selectAwardMarks)[id];
  if (!match) return null;

  const { award, status, conditions } = match;
  const markAs = (newMark: AwardMark | null) => () => dispatch(awardMarked({ id, mark: newMark }));
  const footer = mark ? (
    <Button kind="secondary" label={`Undo “${AWARD_BADGES[mark].label}”`} onPress={markAs(null)} />
  ) : (
    <Pair>
      <Button kind="secondary" label="Skip it" onPress={markAs('skipped')} />
      <Button label="I have applied" onPress={markAs('applied')} />
    </Pair>
  );

  return (
    <Screen header={<BackHeader />} footer={footer}>
      <Column gap="xs">
        <Text preset="label" ink="accent">
          {award.publisher}
        </Text>
        <Heading preset="title">{award.name}</Heading>
        <Wrap>
          <Badge {...AWARD_BADGES[status]} />
          {mark && <Badge {...AWARD_BADGES[mark]} />}
        </Wrap>
      </Column>

      <Card>
        <FigureValue
          figure={award.amount}
          preset="keyNumber"
          isInline
          title={<Meta>Amount</Meta>}
        />
        <Text>{award.covers}</Text>
        {award.maxYears !== null && <Meta>{`For up to ${countOf(award.maxYears, 'year')}`}</Meta>}
      </Card>

      <Section title="Conditions">
        <RowCard>
          <ConditionRow title="Nationality" condition={conditions.nationality} />
          <ConditionRow title="Grades" condition={conditions.grades} />
          <ConditionRow title="Where you study" condition={conditions.destination} />
          <ConditionRow title="Deadline" condition={conditions.deadline} />
          {award.isNeedBased && (
            <ConditionRow
              title="Financial need"
              condition={{ state: 'toCheck', text: 'It depends on your family’s means' }}
            />
          )}
          {award.otherConditions && (
            <ConditionRow
              title="Other conditions"
              condition={{ state: 'toCheck', text: award.otherConditions }}
            />
          )}
        </RowCard>
      </Section>

      <Section title="Applying">
        <RowCard>
          {award.howToApply && <Passage label="How to apply">{award.howToApply}</Passage>}
          {award.universityNames.length > 1 && (
            <Passage label="Held at">{listOf(award.universityNames, 'or')}</Passage>
          )}
          <SourcePassages source={award} />
        </RowCard>
        <OfficialPageButton url={award.url} />
      </Section>
    </Screen>
  );
}
