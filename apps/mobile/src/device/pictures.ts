import { Directory, File, Paths } from 'expo-file-system';
import type { Pictures } from '../services';

/** Looked up each time: iOS moves the documents folder on every update. */
function folder(): Directory {
  const directory = new Directory(Paths.document, 'pictures');
  directory.create({ idempotent: true });
  return directory;
}

/** A name can never lead out of the folder. */
function fileOf(name: string): File {
  return new File(folder(), name.replace(/[^\w.-]|^\./g, '_'));
}

function existing(name: string): File | null {
  const file = fileOf(name);
  return file.exists ? file : null;
}

export const pictures: Pictures = {
  write: async (name, bytes) => fileOf(name).write(bytes),
  read: async (name) => (await existing(name)?.bytes()) ?? null,
  uri: async (name) => existing(name)?.uri ?? null,
  names: async () =>
    folder()
      .list()
      .map((file) => file.name),
  remove: async (names) => names.forEach((name) => existing(name)?.delete()),
};
