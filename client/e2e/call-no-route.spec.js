import { createCallers, placeCallWithoutRoute } from './support/calls';
import { expect, test } from './support/fixtures';

test('a call without a direct route says that the server has no relay', async ({ createPhone }) => {
  const [amara, ben] = await createCallers(createPhone);
  await placeCallWithoutRoute(amara, ben);
  await expect(amara.getText('Couldn’t connect')).toBeVisible();
  await expect(amara.getText('this Pipit server doesn’t relay calls')).toBeVisible();
});
