import { fireEvent, render, screen } from '@testing-library/react-native';

import { NativeDatePicker } from './NativeDatePicker';

jest.mock('react-native-modal-datetime-picker', () => 'DateTimePickerModal');

it.each([
  ['date', '2027-01-01', '2027-03-28'],
  ['time', '08:00', '23:59'],
])('returns the %s that the device displayed', (mode, value, expectedValue) => {
  const onConfirm = jest.fn();
  render(
    <NativeDatePicker
      isVisible
      title="Due"
      mode={mode}
      value={value}
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />,
  );

  fireEvent(
    screen.getByLabelText('Due'),
    'confirm',
    new Date(2027, 2, 28, 23, 59),
  );

  expect(onConfirm).toHaveBeenCalledWith(expectedValue);
});

it('lets an iPhone present the picker in landscape', () => {
  render(
    <NativeDatePicker
      isVisible
      title="Due"
      mode="time"
      value="08:00"
      onConfirm={jest.fn()}
      onCancel={jest.fn()}
    />,
  );

  expect(
    screen.getByLabelText('Due').props.modalPropsIOS.supportedOrientations,
  ).toContain('landscape');
});
