import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { countCodePoints } from '../../utils/text.js';
import { BorderlessInput } from './BorderlessInput.js';
import { FieldError } from './FieldError.js';
import { Icon } from './Icon.js';
import { FONTS, RADII } from './theme.js';
import { Typography } from './Typography.js';
import { useStyles } from './useTheme.js';

/**
 * characterLimit shows a counter and never truncates: the form validates the value and passes
 * `error`. With isLabelHidden, `label` is only the accessible name.
 */
export function TextField({
  label,
  isLabelHidden = false,
  value,
  error,
  characterLimit,
  icon,
  trailing,
  multiline = false,
  style,
  inputStyle,
  ...inputProps
}) {
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  // role="alert" announces nothing on iOS or Android.
  useAnnouncement(error, Boolean(error));
  const counter = characterLimit && (
    <CharacterCounter value={value} characterLimit={characterLimit} />
  );

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <Typography variant="overline">{label}</Typography>}
      <View style={[styles.frame, isFocused && styles.focusedFrame, error && styles.invalidFrame]}>
        {icon && <Icon name={icon} size={18} color="textSecondary" />}
        <BorderlessInput
          aria-label={label}
          value={value}
          multiline={multiline}

          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, multiline && styles.multilineInput, inputStyle]}
          {...inputProps}
        />
        {!multiline && counter}
        {trailing}
      </View>
      {multiline && counter}
      <FieldError message={error} />
    </View>
  );
}

function CharacterCounter({ value, characterLimit }) {
  const characterCount = countCodePoints(value);
  return (
    <Typography
      variant="caption"
      align="right"
      color={characterCount > characterLimit ? 'red' : 'textSecondary'}
    >
      {`${characterCount.toLocaleString()} / ${characterLimit.toLocaleString()}`}
    </Typography>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    field: { gap: 8 },
    frame: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingHorizontal: 18,
      borderRadius: RADII.field,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    focusedFrame: { borderColor: colors.green },
    invalidFrame: { borderColor: colors.red },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: 54,
      fontFamily: FONTS.regular,
      fontSize: 17,
    },
    multilineInput: {
      minHeight: 120,
      paddingTop: 14,
      paddingBottom: 14,
      lineHeight: 25,
      textAlignVertical: 'top',
    },
  });
