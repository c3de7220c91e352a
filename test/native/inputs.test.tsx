import CommunitySlider from '@react-native-community/slider';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import DateTimePicker from 'react-native-modal-datetime-picker';
import { DateInput } from '../../native/DateInput';
import { Slider } from '../../native/Slider';

jest.mock('@react-native-community/slider', () => jest.fn(() => null));
jest.mock('react-native-modal-datetime-picker', () => jest.fn(() => null));

const getLatestProps = component => component.mock.lastCall[0];

function openDatePicker() {
  const onChange = jest.fn();
  render(<DateInput label="Due" mode="datetime" value="2027-03-05T14:30" onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Due, 5 Mar 2027 14:30' }));
  return onChange;
}

test('the date picker opens on the current value', () => {
  openDatePicker();
  expect(getLatestProps(DateTimePicker)).toMatchObject({
    isVisible: true,
    date: new Date(2027, 2, 5, 14, 30),
  });
});

test('confirming the date picker emits a wall-clock value', () => {
  const onChange = openDatePicker();
  act(() => getLatestProps(DateTimePicker).onConfirm(new Date(2027, 3, 1, 6, 5)));
  expect(onChange).toHaveBeenCalledWith('2027-04-01T06:05');
});

test('cancelling the date picker closes it without a change', () => {
  const onChange = openDatePicker();
  act(() => getLatestProps(DateTimePicker).onCancel());
  expect(getLatestProps(DateTimePicker).isVisible).toBe(false);
  expect(onChange).not.toHaveBeenCalled();
});

test('the slider converts timestamps to and from step counts', () => {
  const onChange = jest.fn();
  const min = Date.UTC(2027, 0, 1);
  render(
    <Slider
      label="Time"
      min={min}
      max={min + 9500}
      step={1000}
      value={min + 3000}
      onChange={onChange}
    />,
  );
  expect(getLatestProps(CommunitySlider)).toMatchObject({ value: 3, maximumValue: 10 });

  getLatestProps(CommunitySlider).onValueChange(10);
  expect(onChange).toHaveBeenCalledWith(min + 9500);
});
