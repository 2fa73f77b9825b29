export { ScreenList } from './ScreenList';
export { renderInScrollView, ScreenScrollView } from './ScreenScrollView';
export { StackScreen } from './StackScreen';
export { TabScreen } from './TabScreen';
