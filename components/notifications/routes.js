import { NotificationsScreen } from './NotificationsScreen.js';

export const NOTIFICATIONS_ROUTES = [
  { name: 'Notifications', getComponent: () => NotificationsScreen },
];
