import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon } from './Icon.js';
import { MAXIMUM_FONT_SCALES, SIZES } from './theme.js';
import { Touchable } from './Touchable.js';
import { Typography } from './Typography.js';
import { useColors, useStyles } from './useTheme.js';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  secondary: 'textPrimary',
  tonal: 'green',
  danger: 'onSos',
  text: 'textSecondary',
  dangerText: 'red',
  disabled: 'textSecondary',
};

/** `variant` is 'primary', 'secondary', 'tonal', 'danger', 'text' or 'dangerText'. */
export function Button({
  label,
  accessibleName = label,
  variant = 'primary',
  icon,
  trailingIcon,
  isSmall = false,
  isDisabled = false,
  isLoading = false,
  style,
  ...touchableProps
}) {
  const colors = useColors();
  const styles = useStyles(createStyles);
  const appearance = isDisabled ? 'disabled' : variant;
  const contentColor = CONTENT_COLORS[appearance];
  const iconSize = isSmall ? 16 : 18;

  return (
    <Touchable
      label={accessibleName}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[styles.button, isSmall && styles.small, styles[appearance], style]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {icon && !isLoading && <Icon name={icon} size={iconSize} color={contentColor} />}
      <Typography
        variant="button"
        color={contentColor}
        align="center"
        maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.control}
        style={[styles.label, isSmall && styles.smallLabel]}
      >
        {label}
      </Typography>
      {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={contentColor} />}
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    button: {
      minHeight: SIZES.button,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 8,
      paddingHorizontal: 18,
      paddingVertical: 5,
      borderRadius: SIZES.button / 2,
    },
    small: { minHeight: SIZES.touchTarget, paddingHorizontal: 16, gap: 7 },
    primary: { backgroundColor: colors.primary },
    secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outline },
    tonal: { backgroundColor: colors.greenContainer },
    danger: { backgroundColor: colors.sos },
    disabled: { backgroundColor: colors.surfaceVariant },
    label: { flexShrink: 1 },
    smallLabel: { fontSize: 15, lineHeight: 20 },
  });
