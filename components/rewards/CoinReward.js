import { Coin } from '../illustrations/Coin.js';
import { Badge } from '../ui/index.js';

export function CoinReward({ coinCount }) {
  return <Badge tone="gold" leading={<Coin size={18} />} label={`+${coinCount} coins`} />;
}
