const COMMON_CODES = ['es', 'en'];
const OTHER_CODES =
  'am ar ase bn bs chk cs da de el fa fr gu he hi hmn hr ht hu hy id ilo it ja kar km ko ku lo lt mam mh ml my ne nl nv om pa pl prs ps pt quc ro ru rw sm so sq sr sv sw ta te th ti tl to tr uk ur uz vi yo yue zh'.split(
    ' ',
  );

/** Names that browsers lack, or give in a form that interpreters do not use. */
const NAME_OVERRIDES: Record<string, string> = {
  ase: 'American Sign Language',
  chk: 'Chuukese',
  hmn: 'Hmong',
  kar: 'Karen',
  mam: 'Mam',
  mh: 'Marshallese',
  nv: 'Navajo',
  prs: 'Dari',
  quc: 'K’iche’',
  tl: 'Tagalog',
  yue: 'Cantonese',
  zh: 'Mandarin',
};

const displayNames = new Intl.DisplayNames('en', { type: 'language' });

export function getLanguageName(code: string): string {
  return NAME_OVERRIDES[code] ?? displayNames.of(code) ?? code;
}

const toOption = (code: string) => ({
  value: code,
  label: getLanguageName(code),
});

export const LANGUAGE_OPTIONS = [
  ...COMMON_CODES.map(toOption),
  ...OTHER_CODES.map(toOption).sort((first, second) =>
    first.label.localeCompare(second.label),
  ),
];
