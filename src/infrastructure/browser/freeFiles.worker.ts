// Answers once no other worker holds this origin's files, which only a worker can find out.
const TRIES = 100;
const PAUSE_MS = 100;

/** TypeScript's DOM types lack what only a worker can do. */
type Entry =
  | { kind: 'directory'; values(): AsyncIterable<Entry> }
  | { kind: 'file'; createSyncAccessHandle(): Promise<{ close(): void }> };

async function openAndClose(entry: Entry): Promise<void> {
  if (entry.kind === 'file') (await entry.createSyncAccessHandle()).close();
  else for await (const child of entry.values()) await openAndClose(child);
}

async function untilFree(): Promise<void> {
  for (let tried = 0; tried < TRIES; tried++) {
    try {
      return await openAndClose((await navigator.storage.getDirectory()) as unknown as Entry);
    } catch (error) {
      // Safari has its own name for a file that is held.
      if (!['NoModificationAllowedError', 'InvalidStateError'].includes((error as Error).name))
        return;
      await new Promise((resume) => setTimeout(resume, PAUSE_MS));
    }
  }
}

void untilFree().then(() => self.postMessage('done'));

export {};
