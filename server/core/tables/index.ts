export { cellText, type Layout } from './header';
export { openParts, type Part, type Source } from './parts';
export { BadRow, type Row } from './row';
export { readSheets, type Sheet } from './sheets';
export { type Spelling, SPELLING_OPTIONS, spellingFrom } from './spelling';
export { firstRows, readTables, Table } from './table';
export { type CsvColumn, sendCsv } from './writeCsv';
