import { DecorPreviewSheet } from './DecorPreviewSheet.js';
import { RoomEditorScreen } from './RoomEditorScreen.js';
import { ShopScreen } from './ShopScreen.js';

export const SHOP_ROUTES = [
  { name: 'Shop', getComponent: () => ShopScreen },
  { name: 'DecorPreview', getComponent: () => DecorPreviewSheet, isSheet: true },
  { name: 'RoomEditor', getComponent: () => RoomEditorScreen },
];
