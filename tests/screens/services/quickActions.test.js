import * as QuickActions from 'expo-quick-actions';
import { quickActions } from '../../../services/quickActions.js';

let mockIsActionPending = false;

jest.mock('expo', () => ({
  requireNativeModule: () => ({
    consumePendingAction() {
      const wasActionPending = mockIsActionPending;
      mockIsActionPending = false;
      return wasActionPending;
    },
  }),
}));
jest.mock('expo-quick-actions', () => ({ addListener: jest.fn(() => ({ remove: jest.fn() })) }));

function selectActionWhileSubscribed() {
  const [emitAction] = QuickActions.addListener.mock.lastCall;
  mockIsActionPending = true;
  emitAction({ id: 'sos' });
}

test('an action between two mounts of the app is reported to the second', () => {
  const unsubscribe = quickActions.subscribeToSosAction(jest.fn());
  unsubscribe();
  mockIsActionPending = true;
  const listener = jest.fn();

  quickActions.subscribeToSosAction(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a reported action is not repeated for the next subscription', () => {
  const listener = jest.fn();
  const unsubscribe = quickActions.subscribeToSosAction(listener);
  selectActionWhileSubscribed();
  unsubscribe();

  quickActions.subscribeToSosAction(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});
