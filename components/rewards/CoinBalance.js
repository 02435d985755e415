import { View } from 'react-native';
import { formatCount } from '../../utils/formatting.js';
import { Coin } from '../illustrations/Coin.js';
import { Badge } from '../ui/index.js';

export function CoinBalance({ coinCount }) {
  return (
    <View accessible role="img" aria-label={formatCount(coinCount, 'coin')}>
      <Badge leading={<Coin size={18} />} label={coinCount.toLocaleString()} />
    </View>
  );
}
