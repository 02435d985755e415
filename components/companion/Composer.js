import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useViewport } from '../../contexts/ViewportContext.js';
import { MAXIMUM_MESSAGE_LENGTH } from '../../domain/companion.js';
import {
  BorderlessInput,
  IconButton,
  MAXIMUM_FONT_SCALES,
  SIZES,
  TEXT_STYLES,
  Typography,
  useBottomBarLayout,
  useStyles,
} from '../ui/index.js';

const PLACEHOLDER = 'What’s on your mind?';

// Keeps the frame clear of the gradient that the tab bar draws over the content above it.
const TAB_BAR_FADE_MARGIN = 8;

/** The keyboard hides the tab bar, and the composer then takes its row beside the SOS button. */
export function Composer({ text, canSend, onChangeText, onSend }) {
  const styles = useStyles(createStyles);
  const { isCompact } = useViewport();
  const { isKeyboardVisible, margin, rightOffset, bottomOffset } = useBottomBarLayout();
  const [isFocused, setIsFocused] = useState(false);
  const margins = isKeyboardVisible
    ? { marginLeft: margin, marginRight: rightOffset, marginBottom: bottomOffset }
    : { marginLeft: margin, marginRight: margin, marginBottom: TAB_BAR_FADE_MARGIN };

  return (
    <View testID="composer" style={[styles.row, margins]}>
      <View style={[styles.frame, isFocused && styles.focusedFrame]}>
        <View style={styles.field}>
          {/* An invisible copy of the text sizes the input in whole lines, at any font scale. */}
          <Typography
            aria-hidden
            numberOfLines={isCompact ? 3 : 5}
            maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.control}
            style={styles.sizer}
          >
            {text ? `${text} ` : PLACEHOLDER}
          </Typography>
          <BorderlessInput
            aria-label="Message"
            multiline
            value={text}
            placeholder={PLACEHOLDER}
            maxLength={MAXIMUM_MESSAGE_LENGTH}
            maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.control}
            onChangeText={onChangeText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[StyleSheet.absoluteFill, styles.input]}
          />
        </View>
        <IconButton
          variant="primary"
          icon="arrow-up"
          label="Send"
          isDisabled={!canSend}
          onPress={onSend}
        />
      </View>
    </View>
  );
}

const TEXT_INSET = 10;

const createStyles = (colors) =>
  StyleSheet.create({
    row: { minHeight: SIZES.sosLauncher, paddingVertical: 3 },
    frame: {
      flexDirection: 'row',
      alignItems: 'flex-end',
      gap: 6,
      padding: 5,
      paddingLeft: 18,
      borderRadius: SIZES.button / 2,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    focusedFrame: { borderColor: colors.green },
    field: { flex: 1, minHeight: SIZES.touchTarget },
    sizer: { marginVertical: TEXT_INSET, opacity: 0 },
    input: {
      ...TEXT_STYLES.body,
      paddingTop: TEXT_INSET,
      paddingBottom: TEXT_INSET,
      textAlignVertical: 'top',
    },
  });
