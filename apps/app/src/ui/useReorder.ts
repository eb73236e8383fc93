import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import type { FlatListProps } from 'react-native';

export type DragListProps<Entry> = Pick<
  FlatListProps<Entry>,
  'onEndReached' | 'contentContainerStyle' | 'refreshing' | 'onRefresh' | 'testID'
> & {
  data: Entry[];
  keyOf: (entry: Entry) => string;
  /** Names the entry's handle. An entry without a name, such as a section header, has no handle. */
  labelOf: (entry: Entry) => string | undefined;
  renderItem: (info: { item: Entry; index: number; handle: ReactNode }) => ReactElement;
  /** `to` is the index in `data` that the entry has after the move. */
  onMove: (from: number, to: number) => void;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  empty?: ReactElement | null;
};

const HOLD_MILLISECONDS = 600;

/** Holds a dropped entry in its new place until `data` follows, and puts it back if `data` does not. */
export function useReorder<Entry>({ data, keyOf, labelOf, onMove }: DragListProps<Entry>) {
  const [held, setHeld] = useState<{ before: Entry[]; after: Entry[] }>();

  useEffect(() => {
    if (!held) return;

    const timer = setTimeout(() => setHeld(undefined), HOLD_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [held]);

  const entries = held?.before === data ? held.after : data;
  // Nothing goes above the header that opens the list.
  const firstIndex = data[0] !== undefined && labelOf(data[0]) === undefined ? 1 : 0;

  function move(key: string, destination: (from: number) => number) {
    const from = data.findIndex((entry) => keyOf(entry) === key);
    const wantedIndex = destination(from);
    const to = Math.min(data.length - 1, Math.max(firstIndex, wantedIndex));
    if (from < 0 || from === to) return setHeld(undefined);

    const after = [...data];
    after.splice(to, 0, ...after.splice(from, 1));
    setHeld({ before: data, after });
    onMove(from, to);
  }

  // The data may change under a drag, so a move reads the newest. Being one object also spares the rows a render.
  const mover = useRef({ firstIndex, move });
  useEffect(() => {
    mover.current = { firstIndex, move };
  });

  return { entries, mover };
}

export type Mover = ReturnType<typeof useReorder>['mover'];
