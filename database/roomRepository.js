import { DECOR_ITEMS, getDecorItem } from '../domain/decor.js';

const isValidPlacement = ({ slot, decorId }) => getDecorItem(decorId)?.slot === slot;

/** Returns { ownedDecorIds, decorIdsBySlot }. An empty slot has no key in decorIdsBySlot. */
export async function getRoom(database) {
  const ownedItems = await database.selectFrom('ownedDecor').select('id').execute();
  const slots = await database.selectFrom('roomSlots').selectAll().execute();
  return {
    ownedDecorIds: ownedItems.map((item) => item.id),
    decorIdsBySlot: Object.fromEntries(
      slots.filter(isValidPlacement).map(({ slot, decorId }) => [slot, decorId]),
    ),
  };
}

async function writeSlot(transaction, { slot, decorId, timestamp }) {
  await transaction
    .replaceInto('roomSlots')
    .values({ slot, decorId, updatedAt: timestamp.epochMs })
    .execute();
}

export async function addDecor(transaction, { decorId, isPlaced, timestamp }) {
  await transaction
    .replaceInto('ownedDecor')
    .values({ id: decorId, acquiredAt: timestamp.epochMs })
    .execute();
  if (isPlaced) {
    await writeSlot(transaction, { slot: getDecorItem(decorId).slot, decorId, timestamp });
  }
}

export async function addStarterDecor(transaction, timestamp) {
  for (const item of DECOR_ITEMS.filter(({ isStarter }) => isStarter)) {
    await addDecor(transaction, { decorId: item.id, isPlaced: true, timestamp });
  }
}

/** Places an owned item, replacing what the slot holds. A null decorId empties the slot. */
export function setRoomSlot(database, { slot, decorId, timestamp }) {
  return database.transaction().execute(async (transaction) => {
    const { ownedDecorIds } = await getRoom(transaction);
    const isPlaceable = ownedDecorIds.includes(decorId) && isValidPlacement({ slot, decorId });
    if (decorId !== null && !isPlaceable) {
      throw new Error(`decorId must be an owned item for slot ${slot}, received ${decorId}`);
    }
    await writeSlot(transaction, { slot, decorId, timestamp });
  });
}
