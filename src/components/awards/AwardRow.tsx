import { useNavigation } from '@react-navigation/native';
import { useAppSelector } from '../../hooks/store';
import type { AwardMatch } from '../../rules/awards/match';
import { describeFigure } from '../../rules/figures';
import { selectAwardMarks } from '../../store/selectors/awards';
import { Row } from '../ui';
import { AWARD_BADGES } from './badges';

export function AwardRow({ match: { award, status, reason } }: { match: AwardMatch }) {
  const navigation = useNavigation();
  const mark = useAppSelector(selectAwardMarks)[award.id];
  return (
    <Row
      title={award.name}
      meta={award.amount ? describeFigure(award.amount) : award.covers}
      note={{ text: reason, ink: status === 'matched' ? 'good' : 'text' }}
      badge={mark && AWARD_BADGES[mark]}
      onPress={() => navigation.navigate('Scholarship', { id: award.id })}
    />
  );
}
