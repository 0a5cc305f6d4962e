import { useNavigation } from '@react-navigation/native';
import { DeadlinesView } from '../components/deadlines/DeadlinesView';
import { TimelineView } from '../components/deadlines/TimelineView';
import { PoolsView } from '../components/shortlist/PoolsView';
import { Chip, Notice, optionsOf, Screen, Segments, TabTitle } from '../components/ui';
import { useShortlistRemoval } from '../hooks/screens/useShortlistRemoval';
import { useAppSelector } from '../hooks/store';
import type { ShortlistView, TabProps } from '../navigation/routes';
import { selectShortlist } from '../store/selectors/listings';

const VIEWS = optionsOf<ShortlistView>({
  pools: 'Pools',
  timeline: 'Timeline',
  deadlines: 'Deadlines',
});

export function ShortlistTab({ route }: TabProps<'Shortlist'>) {
  const navigation = useNavigation();
  const canCompare = useAppSelector(selectShortlist).length > 1;
  const { removedName, remove, undo } = useShortlistRemoval();
  const view = route.params?.view ?? 'pools';

  const undoBar = view === 'pools' && removedName && (
    <Notice
      tone="muted"
      icon="trash-outline"
      action={{ label: 'Undo', onPress: undo }}>{`Removed ${removedName}.`}</Notice>
  );

  return (
    <Screen footer={undoBar}>
      <TabTitle icon="bookmark" title="Shortlist">
        {view === 'pools' && canCompare && (
          <Chip
            icon="git-compare"
            label="Side by side"
            onPress={() => navigation.navigate('SideBySide')}
          />
        )}
        {view !== 'pools' && (
          <Chip
            icon="add"
            label="Add deadline"
            onPress={() => navigation.navigate('DeadlineForm')}
          />
        )}
      </TabTitle>
      <Segments
        options={VIEWS}
        value={view}
        onChange={next =>
          navigation.navigate('Tabs', { screen: 'Shortlist', params: { view: next } })
        }
      />
      {view === 'pools' && <PoolsView onRemove={remove} />}
      {view === 'timeline' && <TimelineView />}
      {view === 'deadlines' && <DeadlinesView />}
    </Screen>
  );
}
