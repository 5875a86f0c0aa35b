import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { XMLValidator } from 'fast-xml-parser';

import { nativeFiles, readJson, readText } from '../support/nativeProjects';

registerDynamicLanguage({ kotlin, swift });

/** The parser marks what it cannot read as an error, and invents a missing token with no text. */
function syntaxErrors(language, source) {
  const rule = { any: [{ kind: 'ERROR' }, { pattern: '$$TOKEN', regex: '^$' }] };

  return parse(language, source)
    .root()
    .findAll({ rule })
    .map((node) => `line ${node.range().start.line + 1}: ${node.kind()}`);
}

test.each([
  ['kotlin', 'class Call { fun ring( {} }'],
  ['swift', 'class Call { func ring() {}'],
])('broken %s is noticed', (language, source) => {
  expect(syntaxErrors(language, source)).not.toEqual([]);
});

test.each(nativeFiles(/\.kt$/))('%s is Kotlin', (file) => {
  expect(syntaxErrors('kotlin', readText(file))).toEqual([]);
});

test.each(nativeFiles(/\.swift$/))('%s is Swift', (file) => {
  expect(syntaxErrors('swift', readText(file))).toEqual([]);
});

test.each(nativeFiles(/\.(xml|plist|entitlements|xcprivacy|xcscheme|svg)$/))(
  '%s is XML',
  (file) => {
    expect(XMLValidator.validate(readText(file))).toBe(true);
  }
);

test.each(nativeFiles(/\.(json|xcstrings)$/))('%s is JSON', (file) => {
  expect(() => readJson(file)).not.toThrow();
});
