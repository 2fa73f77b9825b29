export { ScreenList } from './ScreenList';
export {
  renderInNarrowScrollView,
  renderInScrollView,
  ScreenScrollView,
} from './ScreenScrollView';
export { createScreenFallback, StackScreen } from './StackScreen';
export { TabScreen } from './TabScreen';
