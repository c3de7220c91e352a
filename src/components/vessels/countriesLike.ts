import english from 'i18n-iso-countries/langs/en.json' with { type: 'json' };
import { countryName } from '../../../domain/ports/countries';
import { foldName } from '../../../domain/text';

const MOST_SUGGESTIONS = 6;

/** The codes of the countries that some typed text may mean, likeliest first. */
export function countriesLike(text: string): string[] {
  const typed = foldName(text);
  if (typed === '') return [];
  const named = Object.keys(english.countries).map(code => [code, foldName(countryName(code))]);
  const exact = named.filter(spellings => spellings.includes(typed));
  const begun = named.filter(([, name]) => ` ${name}`.includes(` ${typed}`));
  return [...new Set([...exact, ...begun].map(([code]) => code))].slice(0, MOST_SUGGESTIONS);
}
