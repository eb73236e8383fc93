import { fireEvent, render, screen } from '@testing-library/react-native';
import { swipe } from '@/testing/swipe';
import { DragList } from './DragList';
import { GestureRoot } from './GestureRoot';
import { ListRow } from './ListRow';
import { SectionHeader } from './SectionHeader';
import { Text } from './Text';

function showList() {
  const onMove = jest.fn();
  const onSwipe = jest.fn();
  const actionFor = (label, item) => ({ icon: 'calendar', label, onSwipe: () => onSwipe(label, item) });

  render(
    <GestureRoot>
      <DragList
        data={['Goal', 'A', 'B']}
        keyOf={(entry) => entry}
        labelOf={(entry) => (entry === 'Goal' ? undefined : entry)}
        onMove={onMove}
        renderItem={({ item, handle }) =>
          item === 'Goal' ? (
            <SectionHeader title={item} />
          ) : (
            <ListRow
              trailing={handle}
              swipe={{ left: actionFor('Due date', item), right: actionFor('Ping', item) }}
            >
              <Text>{item}</Text>
            </ListRow>
          )
        }
      />
    </GestureRoot>,
  );

  return { onMove, onSwipe };
}

const moveUp = (label) =>
  fireEvent(screen.getByLabelText(`Reorder ${label}`), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });

test('a screen reader moves a row, but not above the first header', () => {
  const { onMove } = showList();

  moveUp('A');
  moveUp('B');

  expect(onMove.mock.calls).toEqual([[2, 1]]);
});

test('each full swipe fires the action of its direction, and a short one fires none', async () => {
  const { onSwipe } = showList();

  await swipe(screen.getByText('A'), 'left');
  await swipe(screen.getByText('A'), 'left');
  await swipe(screen.getByText('B'), 'right');
  await swipe(screen.getByText('B'), 'left', 20);

  expect(onSwipe.mock.calls).toEqual([
    ['Due date', 'A'],
    ['Due date', 'A'],
    ['Ping', 'B'],
  ]);
});
