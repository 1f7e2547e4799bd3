import { ENCRYPTED_CHUNK_BYTES } from './chunks';
import { RequestSizer } from './request-sizer';

const SAMPLE_BYTES = 16_000;

async function createSizer(bitsPerSecond) {
  let now = 0;
  const sizer = new RequestSizer({ now: () => now });
  await sizer.measureRequest(SAMPLE_BYTES, () => (now += (SAMPLE_BYTES * 8000) / bitsPerSecond));
  return sizer;
}

test.each([
  [2400, 16],
  [16_000, 3],
  [40_000, 3],
  [10_000_000, 1],
])('a link of %i bits per second divides a chunk by %i', async (bitsPerSecond, requestCount) => {
  const sizer = await createSizer(bitsPerSecond);
  expect(sizer.getRequestBytes(ENCRYPTED_CHUNK_BYTES)).toBe(
    Math.ceil(ENCRYPTED_CHUNK_BYTES / requestCount),
  );
});

test('a remainder slightly over the target takes one request', async () => {
  expect((await createSizer(16_000)).getRequestBytes(22_000)).toBe(22_000);
});
