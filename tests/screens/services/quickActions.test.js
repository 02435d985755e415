import { quickActions } from '../../../services/quickActions.js';

jest.mock('expo-quick-actions', () => ({
  initial: { id: 'sos' },
  addListener: () => ({ remove: jest.fn() }),
}));

test('the launch action is reported to the first subscription only', () => {
  const listener = jest.fn();
  const unsubscribe = quickActions.subscribeToSosAction(listener);
  unsubscribe();

  quickActions.subscribeToSosAction(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});
