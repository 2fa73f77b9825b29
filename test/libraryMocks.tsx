/** Replaces native code. Each library's own mock is used where it ships one. */
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-localize', () => require('react-native-localize/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-video', () => ({ __esModule: true, default: 'Video' }));
jest.mock('socket.io-client', () => ({
  io: require('./socketServer').createClientSocket,
}));

jest.mock('react-native-enriched-html', () => {
  const { Text, TextInput } = require('react-native');
  return {
    EnrichedText: ({ children }) => (
      <Text>{children.replace(/<[^>]*>/g, '')}</Text>
    ),
    EnrichedTextInput: ({ onChangeHtml, ...props }) => (
      <TextInput
        {...props}
        onChangeText={value => onChangeHtml({ nativeEvent: { value } })}
      />
    ),
  };
});

// Dragging depends on measured layout, so the end-to-end tests cover it.
jest.mock('react-native-sortables', () => {
  const { View } = require('react-native');
  const Grid = ({ data, renderItem }) =>
    data.map((item, index) => (
      <View key={item.id}>{renderItem({ item, index })}</View>
    ));
  return { __esModule: true, default: { Grid, Handle: View } };
});

// Zooming depends on measured layout too.
jest.mock('react-native-zoom-toolkit', () => ({
  ResumableZoom: ({ children }) => children,
  useImageResolution: () => ({ resolution: undefined }),
}));

jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: require('./FakeModal').FakeModal,
}));
