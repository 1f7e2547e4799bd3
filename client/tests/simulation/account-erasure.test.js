import { exchangeText, setUpTwoPhones } from './two-phones';
import { ApiError } from '../../src/api/http-client';

const fixture = setUpTwoPhones();

test('a sign-out that is interrupted between its two credentials ends on the next start', async () => {
  const { simulation, alice } = fixture;
  const { secureStore } = alice.adapters;
  const removeItem = secureStore.removeItem.bind(secureStore);
  jest
    .spyOn(secureStore, 'removeItem')
    .mockImplementationOnce(removeItem)
    .mockRejectedValueOnce(new Error('killed'));
  alice.setOnline(false);
  await expect(simulation.advanceUntilSettled(alice.account.signOut())).rejects.toThrow('killed');
  await alice.restart();
  expect(alice.account.identity).toBeNull();
});

test('a token that is refused long after a failed account deletion erases nothing', async () => {
  const { simulation, alice, bob } = fixture;
  const { connection, database, http } = alice.context;
  await exchangeText(simulation, alice, bob, 'Hello');
  jest.spyOn(http, 'delete').mockRejectedValue(new ApiError({ code: 'network' }));
  await expect(alice.account.deleteAccount()).rejects.toThrow(ApiError);
  connection.reconnect();
  await simulation.advanceTime();
  connection.emit('unauthorized', 'token_invalid');
  await simulation.advanceTime();
  expect(await database.getAll('SELECT body FROM messages')).toEqual([{ body: 'Hello' }]);
});
