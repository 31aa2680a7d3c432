import {
  assertByteCountWithinLimit,
  type ExternalFile,
  type FileService,
  type PickerFilter,
} from '@/services/FileService';

const ACCEPTED_EXTENSIONS: Record<PickerFilter, string> = {
  gedcomTypes: '.ged,.gedcom,.gdz,.zip',
  anyType: '',
};

/** A URI is `external/<number>/<path>`, where the path is the name or starts at a picked directory. */
const filesByUri = new Map<string, File>();
let selectionCount = 0;

/** The part of the file service that reads the files of a file input or of a drop. */
export const browserExternalFiles = {
  async pickFile(filter) {
    const [file] = await showFileInput({ accept: ACCEPTED_EXTENSIONS[filter] });
    return file ? createExternalFile(file) : null;
  },
  pickFiles: async () =>
    (await showFileInput({ multiple: true })).map((file) => ({
      uri: createExternalFile(file).uri,
      name: file.name,
      isDirectory: false,
    })),
  async pickDirectory() {
    const files = await showFileInput({ webkitdirectory: true });
    const name = files[0]?.webkitRelativePath.split('/')[0];
    return name ? { uri: `${registerFiles(files)}/${name}`, name, isDirectory: true } : null;
  },
  async openExternalFile({ uri }, maxByteCount) {
    const file = getExternalFile(uri);
    assertByteCountWithinLimit(file.size, maxByteCount);
    return {
      fileName: file.name,
      byteCount: file.size,
      readRange: async ({ offset, length }) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
      close: () => Promise.resolve(),
    };
  },
  async listExternalDirectory(directoryUri) {
    const names = [...filesByUri.keys()]
      .filter((uri) => uri.startsWith(`${directoryUri}/`))
      .map((uri) => uri.slice(directoryUri.length + 1).replace(/\/.*/, ''));
    return [...new Set(names)].map((name) => {
      const uri = `${directoryUri}/${name}`;
      return { uri, name, isDirectory: !filesByUri.has(uri) };
    });
  },
  async getExternalFileInfo(uri) {
    const { size, lastModified } = getExternalFile(uri);
    return { byteCount: size, modifiedAtMs: lastModified };
  },
  releaseExternalFile: async (uri) => void filesByUri.delete(uri),
} satisfies Partial<FileService>;

export function createExternalFile(file: File): ExternalFile {
  return { uri: `${registerFiles([file])}/${file.name}`, fileName: file.name };
}

export function getExternalFile(uri: string): File {
  const file = filesByUri.get(uri);
  if (!file) throw new Error(`No file exists at uri ${uri}`);
  return file;
}

/** Returns the URI under which the files are. */
function registerFiles(files: readonly File[]): string {
  const baseUri = `external/${selectionCount++}`;
  for (const file of files)
    filesByUri.set(`${baseUri}/${file.webkitRelativePath || file.name}`, file);
  return baseUri;
}

function showFileInput(attributes: Partial<HTMLInputElement>): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', hidden: true }, attributes);
  document.body.append(input);
  return new Promise((resolve) => {
    function resolveWithSelection(): void {
      input.remove();
      resolve(Array.from(input.files ?? []));
    }
    input.addEventListener('change', resolveWithSelection);
    input.addEventListener('cancel', resolveWithSelection);
    input.click();
  });
}
