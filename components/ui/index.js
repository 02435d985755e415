export { Badge } from './Badge.js';
export { BottomBar } from './BottomBar.js';
export { Button } from './Button.js';
export { Card } from './Card.js';
export { Chip } from './Chip.js';
export { Divider } from './Divider.js';
export { EmptyState } from './EmptyState.js';
export { FadeIn } from './FadeIn.js';
export { Icon } from './Icon.js';
export { IconButton } from './IconButton.js';
export { IconTile } from './IconTile.js';
export { ListGroup } from './ListGroup.js';
export { ListRow } from './ListRow.js';
export { NightScreen } from './NightScreen.js';
export { Notice } from './Notice.js';
export { OptionCard } from './OptionCard.js';
export { PagedList } from './PagedList.js';
export { ProgressBar } from './ProgressBar.js';
export { QueryView } from './QueryView.js';
export { Screen } from './Screen.js';
export { ScreenHeader } from './ScreenHeader.js';
export { SCROLL_CONTENT_STYLE, ScrollContent } from './ScrollContent.js';
export { SegmentedControl } from './SegmentedControl.js';
export { SelectionMark } from './SelectionMark.js';
export { Sheet } from './Sheet.js';
export { Skeleton } from './Skeleton.js';
export { StepIndicator } from './StepIndicator.js';
export { SwitchRow } from './SwitchRow.js';
export { TextField } from './TextField.js';
export {
  FONTS,
  GAD7_BAND_COLORS,
  GRADIENTS,
  MAXIMUM_FONT_SCALES,
  PALETTES,
  RADII,
  SHADOWS,
  SIZES,
  SPACING,
  TEXT_STYLES,
} from './theme.js';
export { Touchable } from './Touchable.js';
export { Heading, Typography } from './Typography.js';
export { useBottomBarLayout } from './useBottomBarLayout.js';
export { useColors, useIsDarkScheme, useStyles } from './useTheme.js';
