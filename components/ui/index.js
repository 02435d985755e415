export { AdjustableView } from './AdjustableView.js';
export { ArtworkDisc } from './ArtworkDisc.js';
export { Badge } from './Badge.js';
export { BorderlessInput } from './BorderlessInput.js';
export { BottomBar } from './BottomBar.js';
export { BulletList } from './BulletList.js';
export { Button } from './Button.js';
export { Card } from './Card.js';
export { Chip } from './Chip.js';
export { ChipGroup } from './ChipGroup.js';
export { Divider } from './Divider.js';
export { EmptyState } from './EmptyState.js';
export { FadeIn } from './FadeIn.js';
export { FieldError } from './FieldError.js';
export { Footnote } from './Footnote.js';
export { FractionRing } from './FractionRing.js';
export { GuardedButton } from './GuardedButton.js';
export { Icon } from './Icon.js';
export { IconButton } from './IconButton.js';
export { IconTile } from './IconTile.js';
export { LabeledText } from './LabeledText.js';
export { ListGroup } from './ListGroup.js';
export { ListRow } from './ListRow.js';
export { NightScreen } from './NightScreen.js';
export { Notice } from './Notice.js';
export { OptionCard } from './OptionCard.js';
export { PagedList } from './PagedList.js';
export { ProgressBar } from './ProgressBar.js';
export { PuppyMessage } from './PuppyMessage.js';
export { QueryView } from './QueryView.js';
export { Screen } from './Screen.js';
export { ScreenHeader } from './ScreenHeader.js';
export { ScreenStatusBar } from './ScreenStatusBar.js';
export { SCROLL_CONTENT_STYLE, ScrollContent } from './ScrollContent.js';
export { SearchField } from './SearchField.js';
export { SectionCard } from './SectionCard.js';
export { SegmentedControl } from './SegmentedControl.js';
export { SelectionMark } from './SelectionMark.js';
export { Sheet } from './Sheet.js';
export { SheetIntro } from './SheetIntro.js';
export { Skeleton } from './Skeleton.js';
export { StepHeader } from './StepHeader.js';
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
export { useArtworkHeight } from './useArtworkHeight.js';
export { useBottomBarLayout } from './useBottomBarLayout.js';
export { useHasArtworkSpace } from './useHasArtworkSpace.js';
export { useColors, useIsDarkScheme, useStyles } from './useTheme.js';
