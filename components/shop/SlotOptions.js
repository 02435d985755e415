import { useNavigation } from '@react-navigation/native';
import { DECOR_ITEMS } from '../../domain/decor.js';
import { ListGroup, ListRow, SelectionMark } from '../ui/index.js';
import { DecorThumbnail } from './DecorThumbnail.js';

const THUMBNAIL_SIZE = 44;

/** Lists the decor items of `slot`. Calls onSelect(decorId), with null to empty the slot. */
export function SlotOptions({ slot, room, onSelect }) {
  const navigation = useNavigation();
  const placedDecorId = room.decorIdsBySlot[slot] ?? null;
  const slotItems = DECOR_ITEMS.filter((item) => item.slot === slot);
  const ownedItems = slotItems.filter((item) => room.ownedDecorIds.includes(item.id));
  const unownedItems = slotItems.filter((item) => !ownedItems.includes(item));

  const getRadioProps = (decorId) => ({
    role: 'radio',
    'aria-checked': decorId === placedDecorId,
    trailing: <SelectionMark isSelected={decorId === placedDecorId} />,
    onPress: () => onSelect(decorId),
  });

  return (
    <>
      <ListGroup role="radiogroup" aria-label="Your things">
        {ownedItems.map((item) => (
          <ListRow
            key={item.id}
            title={item.name}
            leading={<DecorThumbnail item={item} size={THUMBNAIL_SIZE} />}
            {...getRadioProps(item.id)}
          />
        ))}
        <ListRow title="Leave it empty" {...getRadioProps(null)} />
      </ListGroup>
      {unownedItems.length > 0 && (
        <ListGroup title="In the shop">
          {unownedItems.map((item) => (
            <ListRow
              key={item.id}
              title={item.name}
              subtitle={`${item.price} coins`}
              leading={<DecorThumbnail item={item} size={THUMBNAIL_SIZE} />}
              onPress={() => navigation.navigate('DecorPreview', { decorId: item.id })}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
