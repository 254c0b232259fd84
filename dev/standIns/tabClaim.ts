/** Long enough for the page before a reload to let go. */
const PATIENCE_MS = 2000;

let holdsLock = false;
let claim: Promise<void> | undefined;

/** The lock is held until the page goes, as the database's file is. */
function takeLock(): Promise<boolean> {
  return new Promise((resolve) => {
    navigator.locks
      .request("pilewright-database", { signal: AbortSignal.timeout(PATIENCE_MS) }, () => {
        resolve(true);
        return new Promise(() => undefined);
      })
      .catch(() => resolve(false));
  });
}

/** After a reload in mid-write, the last page's SQLite worker keeps the file a while longer. */
function waitForFile(): Promise<boolean> {
  const worker = new Worker(new URL("./freeFiles.worker", window.location.href));
  return new Promise<boolean>((resolve) => {
    worker.onmessage = ({ data }) => resolve(data);
    worker.onerror = () => resolve(false);
  }).finally(() => worker.terminate());
}

async function makeClaim(): Promise<void> {
  holdsLock ||= await takeLock();
  if (!holdsLock) {
    throw new Error("Pilewright is open in another tab. Close that tab, then try again.");
  }
  if (!(await waitForFile())) throw new Error("The browser gave no access to the database's file.");
}

/**
 * A browser gives the database's file to one tab. In any other, expo-sqlite fails with no useful
 * message and stays broken until a reload, so it is not started before the file is known to be free.
 */
export function claimDatabaseForThisTab(): Promise<void> {
  claim ??= makeClaim().catch((error: unknown) => {
    claim = undefined;
    throw error;
  });
  return claim;
}
