import { Screen, ScreenHeader } from '../ui/index.js';

export function BreatheAndSleepScreen() {
  return <Screen hasBottomBar={false} header={<ScreenHeader title="Breathe & Sleep" />} />;
}
