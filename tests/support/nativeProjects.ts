import { readdirSync, readFileSync } from 'node:fs';

import plist from '@expo/plist';
import { XMLParser } from 'fast-xml-parser';

const FOLDERS = [
  'android/app/src',
  'ios/Farline',
  'ios/Broadcast',
  'ios/Farline.xcodeproj/xcshareddata',
];

const files = FOLDERS.flatMap((folder) =>
  readdirSync(folder, { recursive: true }).map((file) => `${folder}/${file}`)
);

const xml = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});

export const nativeFiles = (pattern: RegExp) => files.filter((file) => pattern.test(file));

export const readText = (file: string) => readFileSync(file, 'utf8');
export const readJson = (file: string) => JSON.parse(readText(file));
export const readPlist = (file: string) => plist.parse(readText(file));
export const readXml = (file: string) => xml.parse(readText(file));
