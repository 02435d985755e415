import { DecorPreviewSheet } from './DecorPreviewSheet.js';
import { RoomEditorScreen } from './RoomEditorScreen.js';
import { ShopScreen } from './ShopScreen.js';

export const SHOP_ROUTES = [
  { name: 'Shop', component: ShopScreen },
  { name: 'DecorPreview', component: DecorPreviewSheet, isSheet: true },
  { name: 'RoomEditor', component: RoomEditorScreen },
];
