import { Linking } from 'react-native';

import { nativeLinks } from './links';

it('reports the launch URL and then later ones', async () => {
  const launchUrl = Promise.resolve('sunslate://links/first');
  jest.mocked(Linking.getInitialURL).mockReturnValue(launchUrl);
  const listener = jest.fn();

  nativeLinks.subscribe(listener);
  await launchUrl;
  const [, emitEvent] = jest.mocked(Linking.addEventListener).mock.lastCall;
  emitEvent({ url: 'sunslate://links/second' });

  expect(listener.mock.calls).toEqual([
    ['sunslate://links/first'],
    ['sunslate://links/second'],
  ]);
});
