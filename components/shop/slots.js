/** `category` is the shop filter that lists the slot's items. */
export const SLOTS = {
  wall: { label: 'Wall', category: 'Wall', tone: 'gold' },
  shelf: { label: 'Shelf', category: 'Shelf', tone: 'green' },
  ceiling: { label: 'Ceiling', category: 'Ceiling', tone: 'purple' },
  floorLeft: { label: 'Left corner', category: 'Floor', tone: 'green' },
  floorRight: { label: 'Right corner', category: 'Floor', tone: 'red' },
  rug: { label: 'Rug', category: 'Rugs', tone: 'purple' },
};
