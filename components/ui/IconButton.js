import { StyleSheet } from 'react-native';
import { Icon } from './Icon.js';
import { RADII, SIZES } from './theme.js';
import { Touchable } from './Touchable.js';
import { useStyles } from './useTheme.js';

const ICON_COLORS = {
  primary: 'onPrimary',
  secondary: 'textPrimary',
  plain: 'textSecondary',
  disabled: 'textSecondary',
};

/** A round button. `variant` is 'secondary', 'primary' or 'plain'. */
export function IconButton({
  icon,
  variant = 'secondary',
  size = SIZES.touchTarget,
  iconSize = 20,
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles(createStyles);
  const appearance = isDisabled ? 'disabled' : variant;
  return (
    <Touchable
      isDisabled={isDisabled}
      style={[styles.button, styles[appearance], { width: size, height: size }, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={iconSize} color={ICON_COLORS[appearance]} />
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
    primary: { backgroundColor: colors.primary },
    secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outline },
    disabled: { backgroundColor: colors.surfaceVariant },
  });
