import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { ChipTabs } from '.';

const OPTIONS = [
  { value: 'classes', label: 'Classes' },
  { value: 'invited', label: 'Invited' },
];

it('scrolls the selected tab into view', () => {
  render(<ChipTabs options={OPTIONS} value="invited" onChange={jest.fn()} />);

  fireEvent(screen.getByRole('tab', { name: 'Invited' }), 'layout', {
    nativeEvent: { layout: { x: 496 } },
  });

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ x: 400 });
});
