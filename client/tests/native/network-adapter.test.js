import NetInfo from '@react-native-community/netinfo';

import { network } from '../../src/adapters/network';

test.each([
  [{ type: 'cellular', isConnected: true }, true],
  [{ type: 'unknown', isConnected: false }, true],
  [{ type: 'none', isConnected: false }, false],
])('the NetInfo state %j gives isConnected %s', (state, isConnected) => {
  const listener = jest.fn();
  network.subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  emitState(state);
  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ isConnected }));
});
