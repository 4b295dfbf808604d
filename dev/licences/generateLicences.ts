// Writes assets/licences.json, the third-party notices of the repository and of the Licences screen.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { type ComponentNotice, getStandardText, listEmbeddedNotices } from './embeddedComponents';
import { getTextKey, type LicenceParts, splitLicenceText } from './licenceText';
import { listShippedPackages } from './shippedPackages';

const OUTPUT_FILE = 'assets/licences.json';
const LICENCE_FILE_NAME = /^licen[cs]e(\.\w+)?$/i;

interface PackageManifest {
  name: string;
  license?: string;
  author?: string | { name: string };
}

function readLicenceFile(file: string): LicenceParts {
  return splitLicenceText(readFileSync(file, 'utf8'));
}

/** Adds what these packages omit and the LICENSE file of their repository states. */
function completeManifest(manifest: PackageManifest): PackageManifest {
  if (/^@gluestack-/.test(manifest.name)) return { license: 'MIT', ...manifest, author: '2020 GeekyAnts' };
  if (/^(@react-native\/|metro-)/.test(manifest.name)) {
    return { ...manifest, author: 'Meta Platforms, Inc. and affiliates.' };
  }
  return manifest;
}

/** Uses the standard text of the declared licence for a package that has no licence file. */
function readPackageNotice(directory: string): ComponentNotice {
  const manifest: PackageManifest = JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
  const { name, license: licence, author } = completeManifest(manifest);
  if (!licence) throw new Error(`${directory}/package.json declares no licence`);
  const fileName = readdirSync(directory).find((entry) => LICENCE_FILE_NAME.test(entry));
  if (fileName) return { name, licence, ...readLicenceFile(path.join(directory, fileName)) };

  // A string has the form "name <email> (url)".
  const authorName = typeof author === 'object' ? author.name : author?.replace(/ [<(].*/, '');
  const copyright = authorName ? `Copyright (c) ${authorName}` : '';
  return { name, licence, copyright, text: getStandardText(licence) };
}

/** A package of @expo-google-fonts declares "<code licence> AND <font licence>" and has a file for each. */
function readPackageNotices(directory: string): ComponentNotice[] {
  const notice = readPackageNotice(directory);
  const fontLicenceFile = path.join(directory, 'LICENSE_FONT');
  if (!existsSync(fontLicenceFile)) return [notice];

  const [codeLicence, fontLicence] = notice.licence.split(' AND ');
  const { family } = JSON.parse(readFileSync(path.join(directory, 'metadata.json'), 'utf8'));
  return [
    { ...notice, licence: codeLicence },
    { name: `${family} font`, licence: fontLicence, ...readLicenceFile(fontLicenceFile) },
  ];
}

function writeNotices(notices: ComponentNotice[]): void {
  const getSortKey = ({ name }: ComponentNotice): string => name.replace('@', '');
  const uniqueNotices = [...new Map(notices.map((notice) => [notice.name, notice])).values()].sort(
    (first, second) => getSortKey(first).localeCompare(getSortKey(second), 'en'),
  );
  const textsByKey = new Map(uniqueNotices.map(({ text }) => [getTextKey(text), text]));
  const textKeys = [...textsByKey.keys()];
  const components = uniqueNotices.map(({ text, ...component }) => ({
    ...component,
    textIndex: textKeys.indexOf(getTextKey(text)),
  }));

  writeFileSync(OUTPUT_FILE, `${JSON.stringify({ components, texts: [...textsByKey.values()] }, null, 2)}\n`);
  console.log(`${OUTPUT_FILE}: ${components.length} components, ${textKeys.length} licence texts`);
}

writeNotices([...listShippedPackages().flatMap(readPackageNotices), ...listEmbeddedNotices()]);
