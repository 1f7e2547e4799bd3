import { ENCRYPTED_CHUNK_BYTES } from './chunks';
import { RequestSizer } from './request-sizer';

test.each([
  [2400, 4000],
  [16_000, 20_000],
  [10_000_000, ENCRYPTED_CHUNK_BYTES],
])('a link of %i bits per second gets requests of %i bytes', async (bitsPerSecond, expected) => {
  let now = 0;
  const sizer = new RequestSizer({ now: () => now });
  await sizer.measureRequest(
    sizer.maxBytes,
    () => (now += (sizer.maxBytes * 8000) / bitsPerSecond),
  );
  expect(sizer.maxBytes).toBe(expected);
});
