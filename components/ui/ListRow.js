import { StyleSheet, View } from 'react-native';
import { useViewport } from '../../contexts/ViewportContext.js';
import { Icon } from './Icon.js';
import { IconTile } from './IconTile.js';
import { Touchable } from './Touchable.js';
import { Typography } from './Typography.js';

/** With onPress, the row is a button named by `title`, and `trailing` defaults to a chevron. */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  ...touchableProps
}) {
  const { isNarrow, hasLargeText } = useViewport();
  // Beside the tile, large text on a narrow screen would break within words.
  const hasIconTile = Boolean(icon) && !(isNarrow && hasLargeText);
  const content = (
    <>
      {hasIconTile ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.text}>
        <Typography variant="bodyStrong">{title}</Typography>
        {subtitle ? <Typography variant="secondary">{subtitle}</Typography> : null}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View style={styles.row}>
        {content}
        {trailing}
      </View>
    );
  }
  return (
    <Touchable
      label={title}
      accessibilityHint={subtitle}
      onPress={onPress}
      style={styles.row}
      {...touchableProps}
    >
      {content}
      {trailing ?? <Icon name="chevron-right" size={18} color="textSecondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 11 },
  text: { flex: 1 },
});
