import {
  fireEvent,
  renderAsync,
  screen,
  userEvent,
  within,
} from '@testing-library/react-native';
import Trash from 'lucide-react-native/icons/trash';
import { ScrollView } from 'react-native';
import {
  KeyboardController,
  useReanimatedFocusedInput,
} from 'react-native-keyboard-controller';

import { LANDSCAPE_PHONE_WINDOW, setWindowSize } from '../../../test/window';
import { useDisclosure } from '../../hooks/useDisclosure';
import { showToast } from '../../store/toastStore';
import { ActionMenu } from '../ActionMenu';
import { OptionSheet } from '../OptionSheet';
import { Text } from '../Text';
import { ToastHost } from '../ToastHost';
import { Sheet } from '.';

const onClose = jest.fn();

function renderSheet() {
  return renderAsync(
    <Sheet isOpen title="Rename" footer={<Text>Save</Text>} onClose={onClose}>
      <Text>Name</Text>
    </Sheet>,
  );
}

function MenuWithDialog() {
  const dialog = useDisclosure();
  return (
    <>
      <ActionMenu
        title="Fractions"
        actions={[{ label: 'Delete', icon: Trash, onPress: dialog.open }]}
      />
      <Sheet isOpen={dialog.isOpen} onClose={dialog.close} title="Delete it?">
        {null}
      </Sheet>
    </>
  );
}

it('closes on a press of the backdrop', async () => {
  await renderSheet();

  await userEvent.press(screen.getByTestId('sheet-backdrop'));

  expect(onClose).toHaveBeenCalled();
});

it('only dismisses an open keyboard on a press of the backdrop', async () => {
  jest.mocked(KeyboardController.isVisible).mockReturnValueOnce(true);
  await renderSheet();

  await userEvent.press(screen.getByTestId('sheet-backdrop'));

  expect(KeyboardController.dismiss).toHaveBeenCalled();
  expect(onClose).not.toHaveBeenCalled();
});

it('shows a toast in front of itself', async () => {
  showToast('Link copied');

  await renderAsync(
    <>
      <ToastHost />
      <Sheet isOpen title="Share" onClose={onClose}>
        {null}
      </Sheet>
    </>,
  );

  expect(screen.getByLabelText('Share')).toContainElement(
    screen.getByText('Link copied'),
  );
});

it('scrolls to the focused field when the keyboard shrinks it', async () => {
  jest.mocked(useReanimatedFocusedInput).mockReturnValue({
    input: { get: () => ({ layout: { contentY: 400, height: 52 } }) },
  });
  await renderSheet();

  fireEvent(screen.getByText('Name'), 'layout', {
    nativeEvent: { layout: { height: 200 } },
  });

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({
    y: 276,
    animated: false,
  });
});

it('scrolls its footer with the content on a phone in landscape', async () => {
  setWindowSize(LANDSCAPE_PHONE_WINDOW);

  await renderSheet();

  expect(
    within(screen.UNSAFE_getByType(ScrollView)).getByText('Save'),
  ).toBeOnTheScreen();
});

it("opens from a menu's action", async () => {
  await renderAsync(<MenuWithDialog />);
  await userEvent.press(screen.getByRole('button', { name: /Fractions/ }));

  await userEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(screen.getByRole('heading')).toHaveTextContent('Delete it?');
});

it('mounts only the first rows of a long list of options', async () => {
  const options = Array.from({ length: 500 }, (_, index) => ({
    value: String(index),
    label: `Teacher ${index}`,
  }));

  await renderAsync(
    <OptionSheet
      isOpen
      title="Teacher"
      options={options}
      value="0"
      onChange={jest.fn()}
      onClose={onClose}
    />,
  );

  expect(screen.getAllByRole('radio').length).toBeLessThan(50);
});
