import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { Markdown } from './Markdown';

test('headings, emphasis, code and task lists lose their marks', () => {
  render(
    <Markdown text={'# Plan\n\nAim for a **17:00** `pick-up`\n\n- [x] Quote\n- [ ] Review\n\n3. Third'} />,
  );

  expect(screen.getByRole('heading', { name: 'Plan' })).toBeOnTheScreen();
  expect(screen.getByText('Aim for a 17:00 pick-up')).toBeOnTheScreen();
  expect(screen.getByText('17:00')).toHaveStyle({ fontWeight: '700' });
  expect(screen.getAllByRole('img').map((box) => box.props['aria-label'])).toEqual(['Done', 'Not done']);
  expect(screen.getByText('Quote')).toBeOnTheScreen();
  expect(screen.getByText('3.')).toBeOnTheScreen();
});

test.each([
  'R&D "Q1" <b>bold</b>',
  '<script>alert(1)</script>',
  '[x](javascript:alert(1))',
  '[x](teamgoals://sign-in)',
])('%s stays literal text', (text) => {
  render(<Markdown text={text} />);

  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.queryByRole('link')).toBeNull();
});

test('an image is a link to it', () => {
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  render(<Markdown text="![Floor plan](https://example.com/plan.png)" />);

  fireEvent.press(screen.getByRole('link', { name: 'Floor plan' }));

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/plan.png');
});

test.each(['>', '- ', '1. ', '>- ', '***a* ', '*', '[', '![', '`a``'])(
  '10,000 characters of "%s" keep their last word',
  (unit) => {
    render(<Markdown text={`${unit.repeat(10_000 / unit.length)}end`} />);

    expect(JSON.stringify(screen.toJSON())).toMatch(/end"/);
  },
);
