import { StyleSheet } from 'react-native';
import { useViewport } from '../../contexts/ViewportContext.js';
import { SelectionMark } from './SelectionMark.js';
import { RADII } from './theme.js';
import { Touchable } from './Touchable.js';
import { Typography } from './Typography.js';
import { useStyles } from './useTheme.js';

/** One radio of a `role="radiogroup"` view. `children` replaces the default label and mark. */
export function OptionCard({ label, isSelected, style, children, ...touchableProps }) {
  const styles = useStyles(createStyles);
  const { isCompact } = useViewport();
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      style={[styles.card, isCompact && styles.compact, isSelected && styles.selected, style]}
      {...touchableProps}
    >
      {children ?? (
        <>
          <Typography variant="bodyStrong" style={styles.label}>
            {label}
          </Typography>
          <SelectionMark isSelected={isSelected} />
        </>
      )}
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: {
      minHeight: 68,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      paddingHorizontal: 18,
      paddingVertical: 9,
      borderRadius: RADII.card,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    compact: { minHeight: 48 },
    // The padding compensates for the wider border, so that the content does not shift.
    selected: {
      paddingHorizontal: 17,
      paddingVertical: 8,
      borderWidth: 2,
      borderColor: colors.green,
      backgroundColor: colors.greenContainer,
    },
    label: { flex: 1 },
  });
