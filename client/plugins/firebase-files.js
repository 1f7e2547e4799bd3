const { existsSync } = require('node:fs');
const path = require('node:path');

const FIREBASE_FILES = {
  android: path.join(__dirname, '../google-services.json'),
  ios: path.join(__dirname, '../GoogleService-Info.plist'),
};

/** Whether both FIREBASE_FILES exist. Throws if only one does. */
function hasFirebaseFiles() {
  const missingPaths = Object.values(FIREBASE_FILES).filter((filePath) => !existsSync(filePath));
  if (missingPaths.length === 1) {
    throw new Error(`Crashlytics needs both Firebase files, but ${missingPaths[0]} is missing`);
  }
  return missingPaths.length === 0;
}

module.exports = { FIREBASE_FILES, hasFirebaseFiles };
