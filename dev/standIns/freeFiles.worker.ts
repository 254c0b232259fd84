/** Says once whether the origin's private files became free. Only a worker can try their locks. */

const PATIENCE_MS = 10_000;

type WorkerFileHandle = FileSystemFileHandle & {
  createSyncAccessHandle(): Promise<{ close(): void }>;
};

async function tryEachFile(folder: FileSystemDirectoryHandle): Promise<true> {
  for await (const entry of folder.values()) {
    if (entry instanceof FileSystemDirectoryHandle) await tryEachFile(entry);
    else (await (entry as WorkerFileHandle).createSyncAccessHandle()).close();
  }
  return true;
}

async function becameFree(): Promise<boolean> {
  while (performance.now() < PATIENCE_MS) {
    try {
      return await tryEachFile(await navigator.storage.getDirectory());
    } catch {
      await new Promise((resolve) => setTimeout(resolve, 25));
    }
  }
  return false;
}

void becameFree().then((free) => postMessage(free));

export {};
