import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';
import { prepareSearch } from '../../data/search';
import { useLayout } from '../../hooks/useLayout';
import { SearchBox } from '../ui';

const TYPING_PAUSE_MS = 80;

/** Holds the typed text itself, so that a keystroke redraws this box and nothing else. */
export function ExploreSearch({ onSearch }: { onSearch(query: string): void }) {
  const { isLargeText } = useLayout();
  const [text, setText] = useState('');
  const searchAfterPause = useMemo(() => debounce(onSearch, TYPING_PAUSE_MS), [onSearch]);

  useEffect(() => {
    prepareSearch();
    return searchAfterPause.cancel;
  }, [searchAfterPause]);

  function type(newText: string) {
    setText(newText);
    searchAfterPause(newText);
  }

  return (
    <SearchBox
      label="Search universities"
      placeholder={isLargeText ? 'Search' : 'Search by name, such as UCL'}
      value={text}
      onChangeText={type}
    />
  );
}
