import { StyleSheet, View } from 'react-native';
import { Coin } from '../illustrations/Coin.js';
import { Card, Icon, Typography } from '../ui/index.js';
import { DecorThumbnail } from './DecorThumbnail.js';

const OWNERSHIP_LABELS = { placed: 'In the room', owned: 'Owned' };

export function DecorCard({ item, status, missingCoinCount, width, onPress }) {
  const ownershipLabel = OWNERSHIP_LABELS[status];
  return (
    <Card
      label={`${item.name}, ${ownershipLabel ?? `${item.price} coins`}`}
      onPress={onPress}
      style={[styles.card, { width }]}
    >
      <DecorThumbnail item={item} size={104} />
      <View style={styles.text}>
        <Typography variant="bodyStrong" style={styles.name}>
          {item.name}
        </Typography>
        {ownershipLabel ? (
          <View style={styles.status}>
            <Icon name="check" size={16} color="green" />
            <Typography variant="secondaryStrong" color="green">
              {ownershipLabel}
            </Typography>
          </View>
        ) : (
          <View style={styles.status}>
            <Coin size={16} />
            <Typography variant="secondaryStrong">{item.price}</Typography>
            {missingCoinCount > 0 && (
              <Typography variant="secondary">{`· ${missingCoinCount} to go`}</Typography>
            )}
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 6, gap: 0 },
  text: { gap: 1, padding: 8, paddingBottom: 5 },
  name: { fontSize: 15, lineHeight: 20 },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 5 },
});
