import { NavigationContainer } from '@react-navigation/native';
import { focusManager, onlineManager } from '@tanstack/react-query';
import {
  act,
  renderAsync,
  screen,
  userEvent,
  within,
} from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { App } from '../App';
import { ToastHost } from '../src/components/ToastHost';
import { MainStack } from '../src/navigation/MainStack';
import type { TabParamList } from '../src/navigation/TabNavigator';
import type { MainStackParamList } from '../src/navigation/types';
import { PlatformContext } from '../src/platform/context';
import type { Role } from '../src/services/api/schema';
import { SessionProvider } from '../src/services/session/SessionProvider';
import { startSession, useSessionStore } from '../src/store/sessionStore';
import { buildSignInResult } from './builders/accounts';
import { createFakePlatform } from './fakePlatform';

/** Renders the whole app, signed in as `role` if one is given. */
export async function renderApp(role?: Role) {
  const platform = createFakePlatform();
  if (role) {
    startSession(buildSignInResult(role));
  }
  await renderAsync(<App platform={platform} />);
  return { platform };
}

/** Renders the main stack for `role`, with the screen `name` open. */
export async function renderScreen<Name extends keyof MainStackParamList>(
  role: Role,
  name: Name,
  params?: MainStackParamList[Name],
  platform = createFakePlatform(),
) {
  startSession(buildSignInResult(role));
  const routes =
    name === 'Tabs' ? [{ name, params }] : [{ name: 'Tabs' }, { name, params }];
  await renderAsync(
    <PlatformContext value={platform}>
      <GestureHandlerRootView>
        <SessionProvider session={useSessionStore.getState().session}>
          <NavigationContainer initialState={{ routes }}>
            <MainStack />
          </NavigationContainer>
        </SessionProvider>
        <ToastHost />
      </GestureHandlerRootView>
    </PlatformContext>,
  );
  return { platform };
}

export function renderTab(role: Role, tab: keyof TabParamList) {
  return renderScreen(role, 'Tabs', { screen: tab });
}

/** Waits for the control with `role` and `name`, and presses it. */
export async function pressControl(role: string, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function pressDialogButton(
  dialogTitle: string | RegExp,
  name: string,
) {
  const dialog = await screen.findByLabelText(dialogTitle);
  await userEvent.press(within(dialog).getByRole('button', { name }));
}

/** Replaces the text of the field labelled `label`. */
export async function fillField(label: string | RegExp, text: string) {
  const elements = await screen.findAllByLabelText(label);
  await userEvent.paste(
    elements.findLast(element => element.type === 'TextInput'),
    text,
  );
}

export async function setOnline(isOnline: boolean) {
  await act(async () => onlineManager.setOnline(isOnline));
}

export async function returnFromBackground() {
  await act(async () => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });
}
