import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativePdfFrame } from './NativePdfFrame';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { MainBundleDir: '/Sunslate.app' } },
}));

const listeners = { onMessage: jest.fn(), onError: jest.fn() };

function renderWebView() {
  render(<NativePdfFrame ref={null} title="Worksheet" {...listeners} />);
  return screen.getByLabelText('Worksheet');
}

it.each([
  ['android', 'file:///android_asset/pdf-viewer/index.html'],
  ['ios', 'file:///Sunslate.app/pdf-viewer/index.html'],
] as const)('loads the bundled page on %s', (operatingSystem, uri) => {
  jest.replaceProperty(Platform, 'OS', operatingSystem);

  expect(renderWebView()).toHaveProp('source', { uri });
});

it("passes on the page's messages", () => {
  fireEvent(renderWebView(), 'message', {
    nativeEvent: { data: '{"type":"end"}' },
  });

  expect(listeners.onMessage).toHaveBeenCalledWith('{"type":"end"}');
});

it.each(['renderProcessGone', 'contentProcessDidTerminate'])(
  'reports %s as an error',
  eventName => {
    fireEvent(renderWebView(), eventName);

    expect(listeners.onError).toHaveBeenCalled();
  },
);
