// After a semicolon or a tab, a spreadsheet that is set to that separator begins a new cell.
const CELL_START = '(^|[;\\t\\r\\n])';
const FORMULA_AHEAD = '(?=[\\s"]*[=+\\-@＝＋－＠])';

const UNGUARDED = new RegExp(CELL_START + FORMULA_AHEAD, 'g');
const GUARDED = new RegExp(`${CELL_START}'${FORMULA_AHEAD}`, 'g');

/** Puts an apostrophe before any text that a spreadsheet would run as a formula. */
export const guard = (text: string): string => text.replace(UNGUARDED, "$1'");

/** Takes it away again, so that an export imports as it was. */
export const unguard = (text: string): string =>
  text.includes("'") ? text.replace(GUARDED, '$1').trim() : text;
