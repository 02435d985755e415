import { useNavigation } from '@react-navigation/native';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button, Heading, SPACING } from '../ui/index.js';
import { SleepItemTile } from './SleepItemTile.js';
import { SLEEP_KIND_LABELS } from './sleepLabels.js';

const VISIBLE_TILE_COUNT = 3;

const renderTile = ({ item }) => <SleepItemTile item={item} />;

export function SleepCarousel({ kind, items }) {
  const navigation = useNavigation();
  const title = SLEEP_KIND_LABELS[kind].plural;

  return (
    <View>
      <View style={styles.header}>
        <Heading variant="section" style={styles.title}>
          {title}
        </Heading>
        <Button
          isSmall
          variant="text"
          label="See all"
          accessibleName={`See all ${title.toLowerCase()}`}
          onPress={() => navigation.navigate('SleepLibrary', { kind })}
          style={styles.link}
        />
      </View>
      <FlatList
        horizontal
        data={items}
        renderItem={renderTile}
        initialNumToRender={VISIBLE_TILE_COUNT}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.listContent}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginTop: -4, marginBottom: 4 },
  title: { flex: 1 },
  link: { paddingRight: 0 },
  list: { flexGrow: 0, marginHorizontal: -SPACING.screen },
  listContent: { gap: 12, paddingHorizontal: SPACING.screen },
});
