import { fireEvent, renderAsync, screen } from '@testing-library/react-native';

import { Scrubber } from '.';

it.each([
  { actionName: 'increment', value: 50, expected: 55 },
  { actionName: 'decrement', value: 50, expected: 45 },
  { actionName: 'increment', value: 98, expected: 100 },
])(
  "seeks from $value to $expected on a screen reader's $actionName",
  async ({ actionName, value, expected }) => {
    const onSeek = jest.fn();
    await renderAsync(
      <Scrubber
        label="Position"
        valueText="0:50 / 1:40"
        value={value}
        maximumValue={100}
        onSeek={onSeek}
      />,
    );

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName },
    });

    expect(onSeek).toHaveBeenCalledWith(expected);
  },
);
