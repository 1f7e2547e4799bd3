// Attachments as Blob values in IndexedDB. Temporary files are object and data URLs.
import { clear, createStore, del, get, set } from 'idb-keyval';

import { isPermissionGranted } from './overrides';

const store = createStore('pipit-files', 'files');

const fetchBlob = async (uri) => (await fetch(uri)).blob();
const readBlob = async (blob) => new Uint8Array(await blob.arrayBuffer());

export const files = {
  getUri: async (localPath) => URL.createObjectURL((await get(localPath, store)) ?? new Blob()),
  getSize: async (localPath) => (await get(localPath, store))?.size ?? 0,

  async readBytes(localPath, offset, byteCount) {
    return readBlob((await get(localPath, store)).slice(offset, offset + byteCount));
  },

  async writeBytes(localPath, offset, bytes) {
    const blob = (await get(localPath, store)) ?? new Blob();
    const parts = [blob.slice(0, offset), bytes, blob.slice(offset + bytes.length)];
    await set(localPath, new Blob(parts), store);
  },

  async importFile(uri, localPath) {
    await set(localPath, new Blob([await readBlob(await fetchBlob(uri))]), store);
  },

  deleteFile: (localPath) => del(localPath, store),
  deleteAllFiles: () => clear(store),
};

export const temporaryFiles = {
  getSize: async (uri) => (await fetchBlob(uri)).size,
  readBytes: async (uri) => readBlob(await fetchBlob(uri)),
  deleteFile: async (uri) => URL.revokeObjectURL(uri),
};

async function downloadFile({ localPath }, fileName = localPath) {
  // Without this type, the browser appends an extension that it guesses from the content.
  const blob = new Blob([await get(localPath, store)], { type: 'application/octet-stream' });
  const link = document.createElement('a');
  Object.assign(link, { href: URL.createObjectURL(blob), download: fileName }).click();
}

export const fileExport = {
  requestGalleryPermission: async () => isPermissionGranted('gallery'),
  saveToGallery: downloadFile,
  shareFile: downloadFile,
};
