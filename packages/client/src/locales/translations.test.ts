import {readdirSync} from 'node:fs';
import {REJECTION_CODES} from '@counterfoil/domain/schemas';
import {describe, expect, it} from 'vitest';
import en from './en';
import enSales from './en/sales';
import hi from './hi';
import hiSales from './hi/sales';
import ta from './ta';
import taSales from './ta/sales';

/** Shorter texts, such as "UPI" or "GSTR-1 JSON", may be the same in every language. */
const ENGLISH_PHRASE = /\b[a-z]{2,} [a-z]{2,} [a-z]{2,}\b/;

/** Returns [key, text] pairs, with keys such as "sync.status.idle". */
function listTexts(resources, prefix = '') {
  return Object.entries(resources).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : listTexts(value, `${prefix}${name}.`),
  );
}

/** A singular form may spell its count out. */
function getPlaceholders(key, text) {
  const placeholders = new Set(text.match(/{{.*?}}|\$t\(.*?\)|<\/?\w+>/g));
  if (key.endsWith('_one')) {
    placeholders.delete('{{count}}');
  }
  return [...placeholders].sort().join();
}

const englishTexts = new Map(listTexts(en));

describe.each([
  ['hi', hi, /\p{Script=Devanagari}/u],
  ['ta', ta, /\p{Script=Tamil}/u],
])('the language "%s"', (_language, resources, script) => {
  const texts = new Map(listTexts(resources));
  const findKeys = (source, predicate) =>
    [...source]
      .filter(([key, text]) => predicate(key, text))
      .map(([key]) => key);

  it('has a text for every English key', () => {
    expect(findKeys(englishTexts, key => !texts.get(key)?.trim())).toEqual([]);
  });

  it('has no key that English lacks', () => {
    expect(findKeys(texts, key => !englishTexts.has(key))).toEqual([]);
  });

  it('has the placeholders of each English text', () => {
    const isMismatched = (key, text) =>
      getPlaceholders(key, text) !==
      getPlaceholders(key, englishTexts.get(key) ?? text);

    expect(findKeys(texts, isMismatched)).toEqual([]);
  });

  it('leaves no phrase in English', () => {
    expect(
      findKeys(
        texts,
        (_key, text) => ENGLISH_PHRASE.test(text) && !script.test(text),
      ),
    ).toEqual([]);
  });
});

it('registers every namespace file', () => {
  const fileNames = readdirSync(new URL('en', import.meta.url)).filter(name =>
    name.endsWith('.json'),
  );

  expect(
    Object.keys(en)
      .map(namespace => `${namespace}.json`)
      .sort(),
  ).toEqual(fileNames.sort());
});

it('has the same sales namespaces in every language', () => {
  const namespaces = Object.keys(enSales);

  expect([hiSales, taSales].map(Object.keys)).toEqual([namespaces, namespaces]);
});

it('has both forms of every plural', () => {
  const getBaseKeys = suffix =>
    [...englishTexts.keys()]
      .filter(key => key.endsWith(suffix))
      .map(key => key.slice(0, -suffix.length));

  expect(getBaseKeys('_one')).toEqual(getBaseKeys('_other'));
});

it('explains every rejection code', () => {
  expect(Object.keys(en.sync.rejections).sort()).toEqual(
    [...REJECTION_CODES].sort(),
  );
});
