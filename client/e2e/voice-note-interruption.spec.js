import { connectCall, createCallers, endCall, expectMediaToArrive } from './support/calls';
import { expect, test } from './support/fixtures';
import { waitForRecordedAudio } from './support/recording';

test('a call turns a recording into a draft, and has sound', async ({ createPhone }) => {
  const [amara, ben] = await createCallers(createPhone);
  await ben.startChat(amara);
  await ben.getButton('Record voice message').click();
  await waitForRecordedAudio(ben);

  await connectCall(amara, ben);
  await Promise.all([amara, ben].map((phone) => expectMediaToArrive(phone, 'audio')));
  await ben.getButton('Minimise call').click();
  await expect(ben.getButton('Play voice message')).toBeDisabled();

  await ben.getButton('Send voice message').click();
  await expect(ben.getButton('Record voice message')).toBeDisabled();
  await endCall(amara);
  await expect(ben.getButton('Record voice message')).toBeEnabled();
  await expect(ben.getMessages().getByRole('button', { name: 'Play voice message' })).toBeEnabled();
});
