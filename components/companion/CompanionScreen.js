import { Screen, ScreenHeader } from '../ui/index.js';

export function CompanionScreen() {
  return <Screen hasBottomBar={false} header={<ScreenHeader title="Companion" />} />;
}
