import { act, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { LANDSCAPE_PHONE_WINDOW, setWindowSize } from '../../../test/window';
import { CardPair } from './CardPair';

it('keeps its cards mounted when the phone rotates', () => {
  render(<CardPair start={<View testID="card" />} end={null} />);
  const card = screen.getByTestId('card');

  act(() => setWindowSize(LANDSCAPE_PHONE_WINDOW));

  expect(card).toBeOnTheScreen();
});
