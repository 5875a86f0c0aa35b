import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import plist from '@expo/plist';
import { XMLParser } from 'fast-xml-parser';

// Git's list leaves out Pods and build output.
const LIST_FILES = ['ls-files', '--cached', '--others', '--exclude-standard', 'android', 'ios'];
const files = execFileSync('git', LIST_FILES, { encoding: 'utf8' }).split('\n').filter(existsSync);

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
