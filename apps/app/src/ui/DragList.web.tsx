import { type PointerEvent, type ReactNode, useEffect, useRef } from 'react';
import { FlatList, type ListRenderItemInfo } from 'react-native';
import { DragHandle } from './DragHandle';
import { startPointerDrag } from './pointerDrag';
import { useTheme } from './theme';
import { type DragListProps, useReorder } from './useReorder';

export function DragList<Entry>(props: DragListProps<Entry>) {
  const { data, keyOf, labelOf, renderItem, onMove, header, footer, empty, ...listProps } = props;
  const { colors } = useTheme();
  const list = useRef<FlatList<Entry>>(null);
  const cancelDrag = useRef<() => void>(undefined);

  // The data may change under a drag, so the drop reads the newest.
  const reorder = useReorder(props);
  const newest = useRef(reorder);
  useEffect(() => {
    newest.current = reorder;
  });

  useEffect(() => () => cancelDrag.current?.(), []);

  function startDrag(event: PointerEvent, key: string) {
    if (!event.isPrimary || event.button !== 0) return;

    // The row must not take this for a swipe.
    event.stopPropagation();
    cancelDrag.current?.();
    cancelDrag.current = startPointerDrag({
      press: event.nativeEvent,
      scroller: list.current?.getScrollableNode(),
      firstIndex: reorder.firstIndex,
      shadowColor: colors.shadow,
      onDrop: (index) => newest.current.move(key, index),
    });
  }

  function renderEntry({ item, index }: ListRenderItemInfo<Entry>) {
    const label = labelOf(item);
    const handle = label !== undefined && (
      <div onPointerDown={(event) => startDrag(event, keyOf(item))}>
        <DragHandle label={label} onStep={(step) => reorder.move(keyOf(item), index + step)} />
      </div>
    );

    return <Cell index={index}>{renderItem({ item, index, handle })}</Cell>;
  }

  return (
    <FlatList
      ref={list}
      data={reorder.entries}
      keyExtractor={keyOf}
      renderItem={renderEntry}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      initialNumToRender={25}
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}

function Cell({ index, children }: { index: number; children: ReactNode }) {
  const cell = useRef<HTMLDivElement>(null);

  // biome-ignore lint/correctness/useExhaustiveDependencies: a row moved with the keyboard stays in view.
  useEffect(() => {
    if (cell.current?.querySelector('[aria-keyshortcuts]:focus-visible'))
      cell.current.scrollIntoView({ block: 'nearest' });
  }, [index]);

  return (
    <div ref={cell} data-drag-index={index}>
      {children}
    </div>
  );
}
