import { strFromU8 } from 'fflate';

import type { TreeSpec } from '@tests/builders/buildGedcomText';

import type { LaunchedApp } from './launchStores';

/** Builds a tree whose only person has a FILE line for each of `references`. */
export function buildMediaTree(references: string[], name = 'Ada /Cole/'): TreeSpec {
  const lines = references.flatMap((reference) => ['1 OBJE', `2 FILE ${reference}`]);
  return { people: { ada: { name, lines } } };
}

/** Resolves when the open tree's media are loaded and no import runs. */
export async function waitForMedia({ stores: { media } }: LaunchedApp) {
  while (media.getState().summary === null || media.getState().activeImport)
    await new Promise((resolve) => setTimeout(resolve));
  return media.getState();
}

export function readStoredText({ storedFiles }: LaunchedApp['services'], uri: string) {
  const bytes = storedFiles.get(uri.replace('file:///storage/', ''));
  return bytes && strFromU8(bytes);
}

/** Returns the text of the stored file for each FILE value in the open tree's catalog. */
export async function readCatalogTexts(app: LaunchedApp) {
  const entries = [...(await waitForMedia(app)).catalog].map(([reference, uri]) => [
    reference,
    readStoredText(app.services, uri),
  ]);
  return Object.fromEntries(entries);
}

/** Returns the sorted texts of the media files of all trees. */
export function listStoredMediaTexts({ services }: LaunchedApp) {
  return [...services.storedFiles]
    .filter(([path]) => !/\.(ged|json)$/.test(path))
    .map(([, bytes]) => strFromU8(bytes))
    .sort();
}
