import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { Button } from './Button.js';
import { Card } from './Card.js';
import { Icon } from './Icon.js';
import { RADII } from './theme.js';
import { Typography } from './Typography.js';

/** An inline message with an optional action. Tone 'red' is an error, which is announced. */
export function Notice({ message, tone = 'gold', icon, actionLabel, onAction, style }) {
  const isError = tone === 'red';
  useAnnouncement(message, isError);

  return (
    <Card tone={tone} style={[styles.card, style]}>
      <Icon
        name={icon ?? (isError ? 'alert-circle' : 'info')}
        size={18}
        color={tone}
        style={styles.icon}
      />
      <View style={styles.content}>
        <Typography role={isError ? 'alert' : undefined} variant="secondary" color="textPrimary">
          {message}
        </Typography>
        {actionLabel && (
          <Button
            isSmall
            variant="secondary"
            label={actionLabel}
            onPress={onAction}
            style={styles.action}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 10, padding: 14, borderRadius: RADII.field },
  icon: { marginTop: 1 },
  content: { flex: 1, gap: 10 },
  action: { alignSelf: 'flex-start' },
});
