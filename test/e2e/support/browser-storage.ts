import { expect } from '@playwright/test';

import { DATABASE_NAME } from '@/constants/config';

// In the browser, expo-sqlite keeps each SQLite file in the origin private file system, after a
// header of this size that holds the file's name.
const POOL = { directoryName: 'expo-sqlite', headerSize: 4096, databaseName: DATABASE_NAME };

/** Leaves the app for a page of the same origin, which releases its lock on the files. */
async function closeApp(page) {
  await page.goto('/metadata.json');
}

async function readPoolFiles(page) {
  const files = await page.evaluate(async ({ directoryName }) => {
    const directory = await (await navigator.storage.getDirectory()).getDirectoryHandle(directoryName);
    const entries = [];
    for await (const [name, handle] of directory.entries()) {
      entries.push({ name, bytes: new Uint8Array(await (await handle.getFile()).arrayBuffer()) });
    }
    return entries;
  }, POOL);
  return files.map(({ name, bytes }) => ({ name, bytes: Buffer.from(bytes) }));
}

async function findDatabaseFile(page) {
  await closeApp(page);
  const files = await readPoolFiles(page);
  return files.find(({ bytes }) => bytes.subarray(0, POOL.headerSize).includes(`${POOL.databaseName}\0`));
}

/** Returns every byte that SQLite has on disk, journals included. */
export async function readStoredBytes(page) {
  return Buffer.concat((await readPoolFiles(page)).map(({ bytes }) => bytes));
}

export function waitUntilStored(page, text) {
  return expect(async () => expect((await readStoredBytes(page)).includes(text)).toBe(true)).toPass();
}

export async function readDatabaseFile(page) {
  return (await findDatabaseFile(page)).bytes.subarray(POOL.headerSize);
}

/** Replaces the app's database with `bytes`. */
export async function installDatabaseFile(app, bytes) {
  await app.launch();
  await app.getButton('households.create').or(app.getButton('households.add')).waitFor();
  const { name } = await findDatabaseFile(app.page);
  await expect(() =>
    app.page.evaluate(
      async ({ directoryName, headerSize, fileName, data }) => {
        const directory = await (await navigator.storage.getDirectory()).getDirectoryHandle(directoryName);
        const stream = await (
          await directory.getFileHandle(fileName)
        ).createWritable({ keepExistingData: true });
        await stream.truncate(headerSize);
        await stream.write({ type: 'write', position: headerSize, data });
        await stream.close();
      },
      { ...POOL, fileName: name, data: Uint8Array.from(bytes) },
    ),
  ).toPass({ timeout: 30_000 });
}
