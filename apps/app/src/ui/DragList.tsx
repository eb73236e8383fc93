import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import { DragHandle } from './DragHandle';
import { type DragListProps, useReorder } from './useReorder';

// Until a handle is pressed, the list's pan must lose to scrolling and to the rows' swipes.
const IDLE_ACTIVATION_DISTANCE = 20;

export function DragList<Entry>(props: DragListProps<Entry>) {
  const { data, keyOf, labelOf, renderItem, onMove, header, footer, empty, ...listProps } = props;
  const { entries, firstIndex, move } = useReorder(props);
  const [isDragging, setDragging] = useState(false);
  const [refusedDrops, setRefusedDrops] = useState(0);

  function renderEntry({ item, getIndex, drag, isActive }: RenderItemParams<Entry>) {
    const index = getIndex() ?? 0;
    const label = labelOf(item);
    const handle = label !== undefined && (
      <DragHandle label={label} onPressIn={drag} onStep={(step) => move(keyOf(item), index + step)} />
    );

    return <View style={isActive && styles.lifted}>{renderItem({ item, index, handle })}</View>;
  }

  function drop({ from, to }: { from: number; to: number }) {
    const entry = entries[from];
    setDragging(false);
    if (entry !== undefined) move(keyOf(entry), to);

    // The library leaves displaced cells where they are until their layout changes,
    // which a drop above the first header does not cause.
    if (to < firstIndex) setRefusedDrops(refusedDrops + 1);
  }

  return (
    <DraggableFlatList
      key={refusedDrops}
      data={entries}
      keyExtractor={keyOf}
      renderItem={renderEntry}
      activationDistance={isDragging ? 1 : IDLE_ACTIVATION_DISTANCE}
      onDragBegin={() => setDragging(true)}
      onDragEnd={drop}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      initialNumToRender={20}
      keyboardShouldPersistTaps="handled"
      containerStyle={styles.fill}
      style={styles.fill}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  lifted: { opacity: 0.9, transform: [{ scale: 1.02 }] },
});
