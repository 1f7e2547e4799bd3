import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

export function readDeployFile(name) {
  return readFileSync(path.join(__dirname, '../../deploy', name), 'utf8');
}

/** Copies deploy/`name` to `directory` with each key of `replacements` replaced. Returns its path. */
export function installDeployFile(name, directory, replacements) {
  let text = readDeployFile(name);
  for (const [original, replacement] of Object.entries(replacements)) {
    if (!text.includes(original)) throw new Error(`deploy/${name} does not contain "${original}"`);
    text = text.replaceAll(original, replacement);
  }
  const filePath = path.join(directory, path.basename(name));
  writeFileSync(filePath, text);
  return filePath;
}
