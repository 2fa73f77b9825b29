import { LiveWhiteboardScreen } from '../../screens/whiteboard/LiveWhiteboardScreen';
import { WhiteboardReplayScreen } from '../../screens/whiteboard/replay/WhiteboardReplayScreen';
import { Stack } from './Stack';

export type WhiteboardParamList = {
  /** With `hasStarted`, a class without a live session shows it as ended instead of waiting. */
  LiveWhiteboard: { classId: string; hasStarted?: boolean };
  WhiteboardReplay: { sessionId: string; shouldAutoplay?: boolean };
};

// iOS's swipe to go back would take strokes and the scrubber's drags.
export const whiteboardScreens = (
  <Stack.Group screenOptions={{ gestureEnabled: false }}>
    <Stack.Screen name="LiveWhiteboard" component={LiveWhiteboardScreen} />
    <Stack.Screen name="WhiteboardReplay" component={WhiteboardReplayScreen} />
  </Stack.Group>
);
