import { fireEvent, render, screen } from '@testing-library/react-native';
import { DayCalendar, RangeCalendar } from './calendar';

async function pressDay(name: string) {
  await fireEvent.press(screen.getByRole('button', { name }));
}

test('reports the pressed day', async () => {
  const onChange = jest.fn();
  await render(<DayCalendar value="2026-03-10" maxDay="2026-03-29" onChange={onChange} />);

  await pressDay('29');

  expect(onChange).toHaveBeenCalledWith('2026-03-29');
});

test('disables the days after maxDay', async () => {
  await render(<DayCalendar value="2026-03-10" maxDay="2026-03-29" onChange={jest.fn()} />);

  expect(screen.getByRole('button', { name: '30' })).toBeDisabled();
});

test('orders a range whose last day was pressed first', async () => {
  const onChange = jest.fn();
  await render(<RangeCalendar value={{ from: '2026-03-20' }} maxDay="2026-03-29" onChange={onChange} />);

  await pressDay('5');

  expect(onChange).toHaveBeenCalledWith({ from: '2026-03-05', to: '2026-03-20' });
});
