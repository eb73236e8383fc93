import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { DIALOG_PADDING, Dialog, type DialogProps } from './Dialog';
import { Icon } from './Icon';
import type { InputHandle } from './Input';
import { Text } from './Text';
import { TextField } from './TextField';
import { Touchable } from './Touchable';
import { makeStyles, radius, useIsWide } from './theme';

export type Option<Value> = { value: Value; label: string; detail?: string; leading?: ReactNode };

type OptionPickerProps<Value> = Pick<DialogProps, 'open' | 'title' | 'onClose'> & {
  options: Option<Value>[];
  value?: Value;
  /** The picker calls `onClose` first. */
  onPick: (value: Value) => void;
  onEndReached?: () => void;
};

const MOST_WITHOUT_SEARCH = 8;

export function OptionPicker<Value extends string | number | null>(props: OptionPickerProps<Value>) {
  return props.open ? <OpenOptionPicker {...props} /> : null;
}

function OpenOptionPicker<Value>({
  title,
  onClose,
  options,
  value,
  onPick,
  onEndReached,
}: OptionPickerProps<Value>) {
  const styles = useStyles();
  const isWide = useIsWide();
  const searchField = useRef<InputHandle>(null);
  const [search, setSearch] = useState('');

  const hasSearch = options.length > MOST_WITHOUT_SEARCH || search !== '';
  const wanted = searchable(search.trim());
  const matches = wanted
    ? options.filter(({ label, detail = '' }) => searchable(`${label} ${detail}`).includes(wanted))
    : options;

  // A match may be on a page that has not loaded, and a short list of matches never scrolls to its end.
  const loadMore = useEffectEvent(() => onEndReached?.());
  useEffect(() => {
    if (wanted && options.length > 0) loadMore();
  }, [wanted, options.length]);

  function pick(option: Option<Value> | undefined) {
    if (!option) return;

    onClose();
    onPick(option.value);
  }

  return (
    <Dialog
      open
      title={title}
      onClose={onClose}
      scroll={false}
      width={400}
      initialFocus={isWide ? searchField : undefined}
    >
      {hasSearch && (
        <View style={styles.search}>
          <TextField
            ref={searchField}
            label="Search"
            hideLabel
            placeholder="Search"
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            value={search}
            onChangeText={setSearch}
            onSubmit={() => wanted && pick(matches[0])}
          />
        </View>
      )}

      <FlatList
        role="radiogroup"
        aria-label={title}
        data={matches}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => (
          <OptionRow option={item} selected={item.value === value} onPress={() => pick(item)} />
        )}
        ListEmptyComponent={
          <Text tone="muted" style={styles.empty}>
            {wanted ? 'Nothing matches. Try fewer letters.' : 'There is nothing to choose from yet.'}
          </Text>
        }
        onEndReached={onEndReached}
        initialNumToRender={15}
        keyboardShouldPersistTaps="handled"
        style={hasSearch && styles.steadyList}
        contentContainerStyle={styles.options}
      />
    </Dialog>
  );
}

const searchable = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

function OptionRow({
  option,
  selected,
  onPress,
}: {
  option: Option<unknown>;
  selected: boolean;
  onPress: () => void;
}) {
  const styles = useStyles();

  return (
    <Touchable role="radio" aria-checked={selected} onPress={onPress} style={styles.option}>
      {option.leading && <View aria-hidden>{option.leading}</View>}
      <View style={styles.labels}>
        <Text weight={selected ? 'semibold' : 'regular'} numberOfLines={2}>
          {option.label}
        </Text>
        {!!option.detail && (
          <Text variant="small" tone="muted" numberOfLines={1}>
            {option.detail}
          </Text>
        )}
      </View>
      {selected && <Icon name="check" size={18} tone="accent" strokeWidth={2.4} />}
    </Touchable>
  );
}

const useStyles = makeStyles(({ target }) => ({
  search: { paddingHorizontal: DIALOG_PADDING, paddingTop: 4, paddingBottom: 8 },
  // The dialog keeps its height while a search narrows the list.
  steadyList: { height: 380, flexGrow: 0 },
  options: { paddingHorizontal: DIALOG_PADDING / 2, paddingBottom: 12 },
  option: {
    minHeight: target + 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: DIALOG_PADDING / 2,
    paddingVertical: 6,
    borderRadius: radius.control,
    outlineOffset: -2,
  },
  labels: { flex: 1 },
  empty: { padding: 24, textAlign: 'center' },
}));
