import { base64 } from '@scure/base';

export function createWebpDataUri(image) {
  return `data:image/webp;base64,${base64.encode(image)}`;
}
