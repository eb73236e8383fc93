import { fireEvent, render, screen } from '@testing-library/react-native';
import { DatePicker } from './DatePicker';

function openPicker(props = {}) {
  const handlers = { onPick: jest.fn(), onClose: jest.fn() };
  render(
    <DatePicker
      open
      title="Due date"
      value={null}
      today="2027-02-17"
      weekStartDay={1}
      {...handlers}
      {...props}
    />,
  );

  return handlers;
}

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('a day picked in another month is that day, and closes the picker', () => {
  const { onPick, onClose } = openPicker();

  press('Next month');
  press('Friday 12 March');

  expect(onPick.mock.calls).toEqual([['2027-03-12']]);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each([
  [1, '2027-02-22', 'Monday 1 February'],
  [6, '2027-02-20', 'Saturday 30 January'],
])('week start %i decides "Next week" and the first column', (weekStartDay, nextWeek, firstShown) => {
  const { onPick } = openPicker({ weekStartDay });

  press('Next week');

  expect(onPick).toHaveBeenCalledWith(nextWeek);
  expect(screen.getAllByLabelText(/day \d/)[0]).toHaveAccessibleName(firstShown);
});

test('it opens on the month of the chosen day and steps across a year', () => {
  openPicker({ value: '2028-01-31' });
  expect(screen.getByLabelText('Monday 31 January 2028, selected')).toBeOnTheScreen();

  press('Previous month');

  expect(screen.getByText('December 2027')).toBeOnTheScreen();
});

test('"No date" is offered only where the date may be cleared', () => {
  openPicker();
  expect(screen.queryByText('No date')).toBeNull();

  const onClear = jest.fn();
  openPicker({ onClear });
  press('No date');

  expect(onClear).toHaveBeenCalledTimes(1);
});
