// @dr.pogodin/react-native-fs over a temporary directory.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'nabura-files-'));
const toPath = uri => uri.replace('file://', '');

afterAll(() => fs.rmSync(rootDirectory, { recursive: true }));

export const CachesDirectoryPath = rootDirectory;
export const DocumentDirectoryPath = path.join(rootDirectory, 'documents');

export const downloadFile = jest.fn();
export const mkdir = jest.fn(async uri => fs.mkdirSync(toPath(uri), { recursive: true }));
export const exists = async uri => fs.existsSync(toPath(uri));
export const stat = async uri => fs.statSync(toPath(uri));
export const unlink = async uri => fs.rmSync(toPath(uri), { recursive: true });
export const readFile = async (uri, encoding) => fs.readFileSync(toPath(uri), encoding);
export const writeFile = async (uri, text, encoding) =>
  fs.writeFileSync(toPath(uri), text, encoding);

export async function read(uri, length, position, encoding) {
  const bytes = fs.readFileSync(toPath(uri)).subarray(position, position + length);
  return bytes.toString(encoding === 'ascii' ? 'latin1' : encoding);
}
