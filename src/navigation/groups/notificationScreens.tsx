import { InboxScreen } from '../../screens/notifications/InboxScreen';
import { Stack } from './Stack';

export type NotificationParamList = {
  Inbox: undefined;
};

export const notificationScreens = (
  <Stack.Group>
    <Stack.Screen name="Inbox" component={InboxScreen} />
  </Stack.Group>
);
