import { StyleSheet } from 'react-native';
import { Icon } from './Icon.js';
import { SIZES } from './theme.js';
import { Touchable } from './Touchable.js';
import { Typography } from './Typography.js';
import { useColors } from './useTheme.js';

function getColorTokens(isSelected, tone) {
  if (isSelected) {
    return { content: 'onPrimary', fill: 'primary', border: 'primary' };
  }
  if (tone) {
    return { content: tone, fill: `${tone}Container`, border: `${tone}Container` };
  }
  return { content: 'textPrimary', fill: 'surface', border: 'outline' };
}

/** A button by default. For a selectable chip, pass isSelected and role 'radio' or 'checkbox'. */
export function Chip({ label, icon, tone, isSelected, style, ...touchableProps }) {
  const colors = useColors();
  const { content, fill, border } = getColorTokens(isSelected, tone);
  return (
    <Touchable
      label={label}
      aria-checked={isSelected}
      style={[styles.chip, { backgroundColor: colors[fill], borderColor: colors[border] }, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={15} color={content} />}
      <Typography variant="secondaryStrong" color={content} style={styles.label}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 15,
    paddingVertical: 4,
    borderRadius: SIZES.touchTarget / 2,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
