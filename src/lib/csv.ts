import i18next from 'i18next';

import { createFileName, type ExportedFile } from '../adapters/files';

export type CsvCell = string | number | null;

// Without it, Excel reads the file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';
const FORMULA_PREFIX = /^(\s*[=+\-@]|[\t\r\n])/;

// Spreadsheets with Russian regional settings expect semicolons and a decimal comma.
const DIALECTS = {
  en: { delimiter: ',', decimalSeparator: '.' },
  ru: { delimiter: ';', decimalSeparator: ',' },
};

function formatCell(cell: CsvCell, decimalSeparator: string): string {
  if (typeof cell === 'number') {
    return String(cell).replace('.', decimalSeparator);
  }
  const text = cell ?? '';
  // The apostrophe makes a spreadsheet show the text rather than evaluate it.
  const literalText = FORMULA_PREFIX.test(text) ? `'${text}` : text;
  return /[",;\t\r\n]/.test(literalText) ? `"${literalText.replace(/"/g, '""')}"` : literalText;
}

/** Builds the argument of `files.exportFile`. Pass numbers as numbers, so that they can be summed. */
export function createCsvFile(title: string, rows: CsvCell[][]): ExportedFile {
  const { delimiter, decimalSeparator } = DIALECTS[i18next.language === 'ru' ? 'ru' : 'en'];
  const lines = rows.map(
    row => `${row.map(cell => formatCell(cell, decimalSeparator)).join(delimiter)}\r\n`,
  );
  return {
    fileName: createFileName(title, 'csv'),
    mimeType: 'text/csv',
    content: BYTE_ORDER_MARK + lines.join(''),
  };
}
