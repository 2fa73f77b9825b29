import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Field } from '.';

it('announces its error to screen readers', () => {
  render(<Field label="Name" error="Enter a name." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Enter a name.',
  );
});
