import { LiveWhiteboardScreen } from '../../screens/whiteboard/LiveWhiteboardScreen';
import { WhiteboardReplayScreen } from '../../screens/whiteboard/replay/WhiteboardReplayScreen';
import { Stack } from './Stack';

export type WhiteboardParamList = {
  LiveWhiteboard: { classId: string };
  WhiteboardReplay: { sessionId: string; shouldAutoplay?: boolean };
};

// iOS's swipe to go back would take strokes and the scrubber's drags.
export const whiteboardScreens = (
  <Stack.Group screenOptions={{ gestureEnabled: false }}>
    <Stack.Screen name="LiveWhiteboard" component={LiveWhiteboardScreen} />
    <Stack.Screen name="WhiteboardReplay" component={WhiteboardReplayScreen} />
  </Stack.Group>
);
