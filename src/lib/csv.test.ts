import { setLanguage } from '../i18n/i18n';
import { createCsvFile } from './csv';

afterEach(() => setLanguage('en'));

test.each([
  ['Масло', 'Масло'],
  ['10W-40, 2.8 l', '"10W-40, 2.8 l"'],
  ['27" tyres', '"27"" tyres"'],
  ['two\nlines', '"two\nlines"'],
  ['=1+1', "'=1+1"],
  [' @SUM(A1)', "' @SUM(A1)"],
  ['+79000000001', "'+79000000001"],
  ['a;=1+1', '"a;=1+1"'],
  [-41.7, '-41.7'],
  [null, ''],
])('createCsvFile writes the cell %j as %j', (cell, expected) => {
  expect(createCsvFile('Log', [[cell]]).content).toBe(`\ufeff${expected}\r\n`);
});

test('createCsvFile uses semicolons and a decimal comma in Russian', () => {
  setLanguage('ru');
  expect(createCsvFile('Log', [['Масло', 41.7]]).content).toBe('\ufeffМасло;41,7\r\n');
});
