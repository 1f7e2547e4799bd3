export function splitIntoBatches(values, batchSize) {
  const batches = [];
  for (let start = 0; start < values.length; start += batchSize) {
    batches.push(values.slice(start, start + batchSize));
  }
  return batches;
}
