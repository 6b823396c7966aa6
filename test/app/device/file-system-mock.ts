import * as fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { Writable } from "node:stream";

// expo-file-system over a temporary folder. Like the real one, it throws on a
// missing parent, a missing file and an existing target.

const root = fs.mkdtempSync(path.join(tmpdir(), "picture-steps-files-"));

class Entry {
  uri: string;
  constructor(...parts: (string | Entry)[]) {
    this.uri = path.join(
      ...parts.map((part) => (typeof part === "string" ? part : part.uri))
    );
  }
  get name() {
    return path.basename(this.uri);
  }
  get exists() {
    return fs.existsSync(this.uri);
  }
  delete() {
    fs.rmSync(this.uri, { recursive: true });
  }
}

export class Directory extends Entry {
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error("It already exists");
    fs.mkdirSync(this.uri, { recursive: intermediates });
  }
  list() {
    return fs.readdirSync(this.uri).map((name) => new Entry(this, name));
  }
}

export class File extends Entry {
  get size() {
    return fs.statSync(this.uri).size;
  }
  create() {
    fs.writeFileSync(this.uri, "", { flag: "wx" });
  }
  write(content: string | Uint8Array) {
    fs.writeFileSync(this.uri, content);
  }
  textSync() {
    return fs.readFileSync(this.uri, "utf8");
  }
  writableStream() {
    return Writable.toWeb(fs.createWriteStream(this.uri, { flags: "r+" }));
  }
  async copy(target: File, { overwrite = false } = {}) {
    await fs.promises.copyFile(
      this.uri,
      target.uri,
      overwrite ? 0 : fs.constants.COPYFILE_EXCL
    );
  }
  async move(target: File, options = {}) {
    await this.copy(target, options);
    this.delete();
    this.uri = target.uri;
  }
}

export const Paths = {
  cache: new Directory(root, "cache"),
  document: new Directory(root, "document"),
};

export function cachedFiles() {
  return fs
    .readdirSync(Paths.cache.uri, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ name }) => name);
}

export function cacheFile(name: string, content: string) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file.uri;
}

beforeEach(() => {
  Paths.cache.create({ intermediates: true });
  Paths.document.create();
});
afterEach(() => fs.rmSync(root, { recursive: true }));
