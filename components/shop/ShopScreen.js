import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useViewport } from '../../contexts/ViewportContext.js';
import { getDecorStatus, getMissingCoinCount, getShopItems } from '../../domain/decor.js';
import { useHomeQuery } from '../../hooks/useHomeQuery.js';
import { CoinBalance } from '../rewards/CoinBalance.js';
import {
  Button,
  QueryView,
  SCROLL_CONTENT_STYLE,
  SPACING,
  Screen,
  ScreenHeader,
  Skeleton,
} from '../ui/index.js';
import { ChipSelector } from './ChipSelector.js';
import { DecorCard } from './DecorCard.js';
import { SLOTS } from './slots.js';

const GRID_GAP = 12;
const ALL_CATEGORIES = 'All';
const CATEGORIES = [ALL_CATEGORIES, ...new Set(Object.values(SLOTS).map((slot) => slot.category))];
const CATEGORY_OPTIONS = CATEGORIES.map((category) => ({ value: category, label: category }));

export function ShopScreen({ navigation }) {
  const homeQuery = useHomeQuery();
  const [category, setCategory] = useState(ALL_CATEGORIES);

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title="Shop"
          onBack={navigation.goBack}
          trailing={homeQuery.data && <CoinBalance coinCount={homeQuery.data.coinCount} />}
        />
      }
      action={
        <Button
          variant="secondary"
          label="Arrange the room"
          onPress={() => navigation.navigate('RoomEditor')}
        />
      }
    >
      <ChipSelector
        label="Category"
        options={CATEGORY_OPTIONS}
        value={category}
        onChange={setCategory}
      />
      <QueryView
        query={homeQuery}
        skeleton={<Skeleton count={3} height={178} style={styles.grid} />}
      >
        {({ room, coinCount }) => (
          <DecorGrid key={category} category={category} room={room} coinCount={coinCount} />
        )}
      </QueryView>
    </Screen>
  );
}

function DecorGrid({ category, room, coinCount }) {
  const navigation = useNavigation();
  const { width, hasLargeText } = useViewport();
  const items = getShopItems(room).filter(
    (item) => category === ALL_CATEGORIES || SLOTS[item.slot].category === category,
  );
  const columnCount = hasLargeText ? 1 : 2;
  const cardWidth = (width - 2 * SPACING.screen - (columnCount - 1) * GRID_GAP) / columnCount;
  return (
    <FlatList
      // FlatList cannot change numColumns while mounted.
      key={columnCount}
      data={items}
      numColumns={columnCount}
      columnWrapperStyle={columnCount > 1 ? styles.row : undefined}
      initialNumToRender={4}
      contentContainerStyle={styles.grid}
      renderItem={({ item }) => (
        <DecorCard
          item={item}
          status={getDecorStatus(item, room)}
          missingCoinCount={getMissingCoinCount(item, coinCount)}
          width={cardWidth}
          onPress={() => navigation.navigate('DecorPreview', { decorId: item.id })}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  grid: { ...SCROLL_CONTENT_STYLE, gap: GRID_GAP },
  row: { gap: GRID_GAP },
});
