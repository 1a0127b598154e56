import { FAILURES, Refusal } from '@sticker-trade/core/errors/failures';
import { SIZE_LIMITS } from '@sticker-trade/core/limits/limits';
import { usePreferences } from '@/platform/preferences';
import { en } from './en';
import { es } from './es';
import { failureMessage } from './failure-message';
import { formatAgo } from './format';

/** Each text's key, with the fields that it takes. */
function fieldsOf(texts, path = '') {
  return Object.entries(texts).flatMap(([key, text]) => {
    if (typeof text !== 'string') return fieldsOf(text, `${path}${key}.`);
    // A singular may spell its count out.
    const fields = text.match(/{{(?!count}})\w+/g) ?? [];
    return `${path}${key} ${[...new Set(fields)].sort().join(' ')}`;
  });
}

beforeEach(() => void usePreferences.setState({ language: 'en' }));

test('every failure code has a text', () => {
  expect(Object.keys(FAILURES).filter((code) => !(code in en.failures))).toEqual([]);
});

test('every Spanish text takes the same fields as its English one', () => {
  expect(fieldsOf(es).sort()).toEqual(fieldsOf(en).sort());
});

test('a refusal names its limit in units that people use', () => {
  const tooLarge = (limit) =>
    failureMessage(new Refusal({ code: 'too-large', limit, max: SIZE_LIMITS[limit] }));
  expect(tooLarge('imageBytes')).toContain('15 MB');
  expect(tooLarge('listBytes')).toContain('200 KB');
  expect(tooLarge('messageLength')).toContain('2,000');
  expect(
    failureMessage(new Refusal({ code: 'rate-limit', limit: 'messages', retryAfterSeconds: 61 })),
  ).toContain('2 min');
});

test('a code from a newer server gets the general message', () => {
  expect(failureMessage(new Refusal({ code: 'brand-new' }))).toBe(en.failures.internal);
});

test('the language follows Settings at once, plurals included', () => {
  const daysAgo = (days) => formatAgo(Date.now() - days * 86_400_000 - 1000);
  expect(daysAgo(1)).toBe('1 day ago');
  usePreferences.setState({ language: 'es' });
  expect([daysAgo(1), daysAgo(3)]).toEqual(['Hace 1 día', 'Hace 3 días']);
});
