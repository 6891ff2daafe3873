import { resolveLanguage } from '../../src/i18n/createI18n';
import en from '../../src/i18n/translations/en.json';
import es from '../../src/i18n/translations/es.json';

/** Replaces each text with the sorted names of its placeholders. */
function getPlaceholders(translations: object): unknown {
  return JSON.parse(JSON.stringify(translations), (_key, value: unknown) =>
    typeof value === 'string' ? (value.match(/{{\w+}}/g) ?? []).sort() : value,
  );
}

test('Spanish has the same keys and placeholders as English', () => {
  expect(getPlaceholders(es)).toEqual(getPlaceholders(en));
});

test.each([
  ['system', 'es-MX', 'es'],
  ['system', 'es_US', 'es'],
  ['system', 'fr-FR', 'en'],
  ['en', 'es-MX', 'en'],
] as const)(
  'the setting %s on a %s phone selects %s',
  (setting, locale, expected) => {
    expect(resolveLanguage(setting, locale)).toBe(expected);
  },
);
