import { Screen, ScreenHeader } from '../ui/index.js';

export function ToolsScreen() {
  return <Screen hasBottomBar={false} header={<ScreenHeader title="Tools" />} />;
}
