// Rewrites assets/licenses.json from the app's dependencies and from every package in the source
// maps of the exported phone bundles. Run it after changing a dependency.
import { globSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import packageJson from '../package.json';

interface PackageManifest {
  readonly name: string;
  readonly license: string;
  readonly author?: string | { readonly name: string };
  readonly homepage?: string;
}

interface LicenseEntry {
  readonly name: string;
  readonly license: string;
  readonly text: string;
}

const PACKAGE_DIRECTORY_PATTERN = /(node_modules\/(@[^/]+\/)?[^/]+\/)+/;

function listBundledPackageDirectories(): string[] {
  return globSync('dist/**/*.map').flatMap((sourceMapPath) => {
    const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
    return sources.flatMap((source) => source.match(PACKAGE_DIRECTORY_PATTERN)?.[0] ?? []);
  });
}

function readLicenseEntry(packageDirectory: string): LicenseEntry {
  const { name, license, author, homepage }: PackageManifest = JSON.parse(
    readFileSync(path.join(packageDirectory, 'package.json'), 'utf8'),
  );
  const licenseTexts = globSync(`${packageDirectory}/{LICEN,licen}*`)
    .sort()
    .map((licensePath) => readFileSync(licensePath, 'utf8'));
  // Some packages ship no licence file.
  const creditLines = [license, typeof author === 'object' ? author.name : author, homepage];
  const paragraphs = licenseTexts.length > 0 ? licenseTexts : creditLines.filter(Boolean);
  return { name, license, text: unwrapLines(paragraphs.join('\n\n')) };
}

function unwrapLines(text: string): string {
  const paragraphs = text.trim().split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.trim().replaceAll(/\s+/g, ' ')).join('\n\n');
}

const packageDirectories = new Set([
  ...Object.keys(packageJson.dependencies).map((name) => `node_modules/${name}/`),
  ...listBundledPackageDirectories(),
]);
const entriesByName = new Map(
  [...packageDirectories].map(readLicenseEntry).map((entry) => [entry.name, entry]),
);
const entries = [...entriesByName.keys()].sort().map((name) => entriesByName.get(name));
writeFileSync('assets/licenses.json', `${JSON.stringify(entries, null, 2)}\n`);
