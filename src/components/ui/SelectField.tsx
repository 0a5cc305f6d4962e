import { useMemo, useRef, useState } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE } from '../../constants/theme';
import { TEXT_PRESETS } from '../../constants/typography';
import { useAppSelector } from '../../hooks/store';
import { themedStyles, usePalette } from '../../hooks/useTheme';
import { searchByName } from '../../rules/search/searchByName';
import { selectIsConcealed } from '../../store/selectors/lock';
import { once } from '../../utils/once';
import { boxStyles, Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { SearchBox } from './Input';
import { Column } from './Layout';
import type { ChoiceProps, Option } from './option';
import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';
import { Tappable } from './Tappable';
import { Heading, Meta } from './Text';

const MOST_OPTIONS_WITHOUT_SEARCH = 10;

export type SelectFieldProps<Value> = FieldProps & ChoiceProps<Value> & { placeholder?: string };

/**
 * One of many options, in react-native-element-dropdown. The library gives no role, value or dark
 * list, so those are added here. It also wraps its rows where VoiceOver cannot reach them, so a
 * VoiceOver double tap opens the same rows in a sheet.
 */
export function SelectField<Value>({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  ...field
}: SelectFieldProps<Value>) {
  const styles = useStyles();
  const palette = usePalette();
  const { width } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const isConcealed = useAppSelector(selectIsConcealed);
  const dropdown = useRef<IDropdownRef>(null);
  const [openIn, setOpenIn] = useState<'dropdown' | 'sheet' | null>(null);
  const [query, setQuery] = useState('');

  const search = useMemo(
    () => once(() => searchByName(options, ({ label, keywords = [] }) => [label, ...keywords])),
    [options],
  );
  const matches = useMemo(() => (query ? search()(query) : options), [options, query, search]);
  const chosen = options.find(option => option.value === value);

  function reset() {
    setOpenIn(null);
    setQuery('');
  }

  function choose(option: Option<Value>) {
    dropdown.current?.close();
    reset();
    onChange(option.value);
  }

  const renderOption = (option: Option<Value>) => (
    <OptionRow
      key={String(option.value)}
      label={option.label}
      isOn={option === chosen}
      onPress={() => choose(option)}
    />
  );

  const searchBox = options.length > MOST_OPTIONS_WITHOUT_SEARCH && (
    <>
      <SearchBox
        label="Search the list"
        placeholder="Search"
        value={query}
        onChangeText={setQuery}
      />
      {matches.length === 0 && <Meta>Nothing matches. Try fewer letters.</Meta>}
    </>
  );

  return (
    <Field {...field}>
      <Tappable
        role="combobox"
        label={field.label}
        accessibilityValue={{ text: chosen?.label ?? placeholder }}
        aria-expanded={openIn !== null}
        onPress={() => dropdown.current?.open()}
        onAccessibilityTap={() => setOpenIn('sheet')}>
        {!isConcealed && (
          <Dropdown
            ref={dropdown}
            mode="modal"
            data={matches}
            labelField="label"
            valueField="value"
            onChange={choose}
            onFocus={() => {
              Keyboard.dismiss();
              setOpenIn('dropdown');
            }}
            onBlur={reset}
            placeholder={chosen?.label ?? placeholder}
            placeholderStyle={[
              TEXT_PRESETS.body,
              styles.value,
              { color: chosen ? palette.text : palette.muted },
            ]}
            style={[styles.box, !!field.error && styles.invalid]}
            containerStyle={[styles.list, { top: top + SPACE.page, width: width - 2 * SPACE.page }]}
            backgroundColor={palette.scrim}
            activeColor={palette.card}
            autoScroll={false}
            inverted={false}
            search
            renderInputSearch={() => (
              <Column gap="sm" style={styles.listHeader}>
                <Heading maxFontSizeMultiplier={1.4}>{field.label}</Heading>
                {searchBox}
              </Column>
            )}
            renderItem={renderOption}
            renderRightIcon={() => <Icon name="chevron-down" size={18} />}
          />
        )}
      </Tappable>
      {openIn === 'sheet' && (
        <Sheet title={field.label} onClose={reset}>
          {searchBox}
          <View>{matches.map(renderOption)}</View>
        </Sheet>
      )}
    </Field>
  );
}

const useStyles = themedStyles(palette => ({
  ...boxStyles(palette),
  value: { paddingVertical: 12.5 },
  // Pinned to the top half of the screen, where the keyboard cannot cover it.
  list: {
    position: 'absolute',
    left: undefined,
    alignSelf: 'center',
    maxWidth: 480,
    maxHeight: '54%',
    paddingHorizontal: SPACE.card,
    borderRadius: RADIUS.card,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
    overflow: 'hidden',
  },
  listHeader: { paddingTop: SPACE.card, paddingBottom: SPACE.md },
}));
