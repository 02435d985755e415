import { Screen, ScreenHeader } from '../ui/index.js';

export function LearnScreen() {
  return <Screen hasBottomBar={false} header={<ScreenHeader title="Learn" />} />;
}
