import type { Feature, FileContent } from 'write-excel-file/node';
import { escapeXString, getCellAddress, sanitizeTextContent } from 'write-excel-file/utility';

export type CellValue = string | number | null;

const lettersOf = (column: number) => getCellAddress(0, column).slice(0, -1);

function cellXml(value: CellValue, attributes: string) {
  if (value === null || value === '') return '';
  if (typeof value === 'number') return `<c ${attributes}><v>${value}</v></c>`;
  const text = sanitizeTextContent(escapeXString(value));
  return `<c ${attributes} t="inlineStr"><is><t xml:space="preserve">${text}</t></is></c>`;
}

/**
 * For a sheet of a header and one model row: puts these rows in the model's place, with its styles.
 * The library would work out each cell's style anew, which takes most of a large file's time.
 */
export function rowsLikeModel(rows: CellValue[][]): Feature<FileContent | string> {
  const styles: (string | number | undefined)[] = [];
  function rowsXml() {
    const before = styles.map((_, column) => `r="${lettersOf(column)}`);
    const after = styles.map((style) => `" s="${style}"`);
    return rows.map((values, index) => {
      const number = `${index + 2}`;
      const cells = values.map((value, column) =>
        cellXml(value, `${before[column]}${number}${after[column]}`),
      );
      return `<row r="${number}">${cells.join('')}</row>`;
    });
  }
  return {
    files: {
      transform: {
        'xl/worksheets/sheet{id}.xml': {
          transformElementAttributes(tag, attributes, column = 0) {
            if (tag === 'c') styles[column] = attributes.s;
            return attributes;
          },
          // Last of all, since the library's own steps would search through every row.
          transform: (sheet) =>
            sheet.slice(0, sheet.lastIndexOf('<row ')) +
            rowsXml().join('') +
            sheet.slice(sheet.lastIndexOf('</sheetData>')),
        },
      },
    },
  };
}
