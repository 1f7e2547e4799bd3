const AREA_CODES = [201, 203, 205, 206, 207, 208, 209, 210, 212, 213, 214, 215, 216, 217, 218, 219];

let numberCount = 0;

/** Returns a fictional number (555-01xx) that this process has not used yet. */
export function allocatePhoneNumber() {
  const areaCode = AREA_CODES[Math.floor(numberCount / 100) % AREA_CODES.length];
  const line = String(numberCount % 100).padStart(2, '0');
  numberCount += 1;
  return `+1${areaCode}55501${line}`;
}
