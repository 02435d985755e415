import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { findBundledItem } from '../../domain/sleepLibrary.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useContent } from '../../hooks/useContent.js';
import { ListGroup, ListRow, RADII, SIZES } from '../ui/index.js';
import { CoverFrame } from './CoverFrame.js';
import { PlayerLayout } from './PlayerLayout.js';

/** States why `item` cannot play, and offers the bundled item of the same kind. */
export function UnplayableItemView({ item, icon, title, message, action }) {
  const navigation = useNavigation();
  const bundledItem = findBundledItem(useContent().sleepItems, item.kind);
  useAnnouncement(title);

  return (
    <PlayerLayout item={item} action={action}>
      <ListGroup>
        <ListRow icon={icon} tone="gold" title={title} subtitle={message} />
        <ListRow
          leading={<CoverFrame itemId={bundledItem.id} style={styles.thumbnail} />}
          title={`Play ${bundledItem.title}`}
          subtitle="Free, and works offline"
          onPress={() => navigation.setParams({ itemId: bundledItem.id, shouldAutoplay: true })}
        />
      </ListGroup>
    </PlayerLayout>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: SIZES.touchTarget, height: SIZES.touchTarget, borderRadius: RADII.tile },
});
