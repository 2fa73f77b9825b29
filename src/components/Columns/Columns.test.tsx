import { render, screen } from '@testing-library/react-native';

import { PHONE_WINDOW, setWindowSize } from '../../../test/window';
import { Columns } from '.';

it('is a row at the default font size', () => {
  render(<Columns>{null}</Columns>);

  expect(screen.root).toHaveStyle({ flexDirection: 'row' });
});

it('stacks its children at 200% font size', () => {
  setWindowSize(PHONE_WINDOW, 2);

  render(<Columns>{null}</Columns>);

  expect(screen.root).not.toHaveStyle({ flexDirection: 'row' });
});
