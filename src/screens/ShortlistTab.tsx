import { useNavigation } from '@react-navigation/native';
import { PoolsView } from '../components/shortlist/PoolsView';
import { Chip, Notice, Screen, TabTitle } from '../components/ui';
import { useShortlistRemoval } from '../hooks/screens/useShortlistRemoval';
import { useAppSelector } from '../hooks/store';
import { selectShortlist } from '../store/selectors/listings';

export function ShortlistTab() {
  const navigation = useNavigation();
  const canCompare = useAppSelector(selectShortlist).length > 1;
  const { removedName, remove, undo } = useShortlistRemoval();

  const undoBar = removedName && (
    <Notice
      tone="muted"
      icon="trash-outline"
      action={{ label: 'Undo', onPress: undo }}>{`Removed ${removedName}.`}</Notice>
  );

  return (
    <Screen footer={undoBar}>
      <TabTitle icon="bookmark" title="Shortlist">
        {canCompare && (
          <Chip
            icon="git-compare"
            label="Side by side"
            onPress={() => navigation.navigate('SideBySide')}
          />
        )}
      </TabTitle>
      <PoolsView onRemove={remove} />
    </Screen>
  );
}
