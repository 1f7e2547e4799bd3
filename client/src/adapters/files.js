import { Directory, File, FileMode, Paths } from 'expo-file-system';

// The iOS container moves on an update, so only paths relative to this directory are stored.
const getAttachmentDirectory = () => new Directory(Paths.document, 'attachments');

export const getAttachmentFile = (localPath) => new File(getAttachmentDirectory(), localPath);

/** Holds the copy of a file that other apps receive under its original name. */
export const getExportDirectory = (localPath) => new Directory(Paths.cache, 'exports', localPath);

function createAttachmentDirectory() {
  getAttachmentDirectory().create({ idempotent: true });
}

function deleteIfPresent(entry) {
  if (entry.exists) entry.delete();
}

function runWithHandle(file, mode, offset, operation) {
  const handle = file.open(mode);
  try {
    handle.offset = offset;
    return operation(handle);
  } finally {
    handle.close();
  }
}

/** The stored attachments, by `localPath`. */
export const files = {
  getUri: async (localPath) => getAttachmentFile(localPath).uri,

  /** Resolves to 0 for a missing file. */
  async getSize(localPath) {
    const file = getAttachmentFile(localPath);
    return file.exists ? file.size : 0;
  },

  async readBytes(localPath, offset, byteCount) {
    const file = getAttachmentFile(localPath);
    return runWithHandle(file, FileMode.ReadOnly, offset, (handle) => handle.readBytes(byteCount));
  },

  async writeBytes(localPath, offset, bytes) {
    const file = getAttachmentFile(localPath);
    createAttachmentDirectory();
    if (!file.exists) file.create();
    runWithHandle(file, FileMode.ReadWrite, offset, (handle) => handle.writeBytes(bytes));
  },

  async importFile(uri, localPath) {
    createAttachmentDirectory();
    await new File(uri).copy(getAttachmentFile(localPath), { overwrite: true });
  },

  async deleteFile(localPath) {
    deleteIfPresent(getAttachmentFile(localPath));
    deleteIfPresent(getExportDirectory(localPath));
  },

  /** Also empties the cache, where the camera, pickers and encoders leave their output. */
  async deleteAllFiles() {
    deleteIfPresent(getAttachmentDirectory());
    // iOS keeps entries of its own in the cache, and refuses to delete them.
    await Promise.allSettled(Paths.cache.list().map(async (entry) => entry.delete()));
  },
};

/** The output of the camera, pickers and encoders, by URI. */
export const temporaryFiles = {
  getSize: async (uri) => new File(uri).size,
  readBytes: (uri) => new File(uri).bytes(),

  async deleteFile(uri) {
    // Any other scheme names a file that belongs to the user.
    if (uri.startsWith('file:')) deleteIfPresent(new File(uri));
  },
};
