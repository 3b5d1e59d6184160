/* global Buffer */
// As much of expo-file-system as the app uses, on a temporary folder and real HTTP.
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { SERVER_TIME_HEADER } from '@workshop/core/api/route';
import { fetchFromNode } from './screen-server';

class Entry {
  // Android's `content://` addresses stand for a path on this disk.
  constructor(...parts) {
    this.uri = path.join(...parts.map((part) => part.uri ?? part.replace(/^content:\/\//, '')));
  }
  get exists() {
    return fs.existsSync(this.uri);
  }
  delete = () => fs.rmSync(this.uri, { recursive: true });
}

export class Directory extends Entry {
  create = () => void fs.mkdirSync(this.uri, { recursive: true });
  list = () => fs.readdirSync(this.uri).map((name) => new File(this, name));
}

export class File extends Entry {
  get size() {
    return fs.statSync(this.uri).size;
  }
  copy = async (target) => fs.copyFileSync(this.uri, target.uri);
  move = async (target) => fs.renameSync(this.uri, target.uri);
  create = ({ overwrite }) => fs.writeFileSync(this.uri, '', { flag: overwrite ? 'w' : 'wx' });
  write = (text, options) => fs.writeFileSync(this.uri, text, options);
  arrayBuffer = async () => Uint8Array.from(fs.readFileSync(this.uri)).buffer;

  async upload(url, { fieldName, parameters, headers }) {
    const head = (disposition) => `--part\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n`;
    const fields = Object.entries(parameters).map(([name, value]) => `${head(`name="${name}"`)}${value}\r\n`);
    const parts = [
      ...fields,
      head(`name="${fieldName}"; filename="file"`),
      fs.readFileSync(this.uri),
      '\r\n--part--\r\n',
    ];
    const answer = await fetchFromNode(url, {
      method: 'POST',
      headers: { ...headers, 'content-type': 'multipart/form-data; boundary=part' },
      body: Buffer.concat(parts.map((part) => Buffer.from(part))),
    });
    // A proxy may change a header's case.
    const answered = { [SERVER_TIME_HEADER.toUpperCase()]: answer.headers.get(SERVER_TIME_HEADER) };
    return { status: answer.status, body: await answer.text(), headers: answered };
  }
}

export const UploadType = { MULTIPART: 1 };
const folder = new Directory(fs.mkdtempSync(path.join(tmpdir(), 'phone-')));
export const Paths = { document: folder, cache: folder };
