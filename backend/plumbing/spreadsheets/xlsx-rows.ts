import type { Feature, FileContent } from 'write-excel-file/node';
import { escapeXString, getCellAddress, sanitizeTextContent } from 'write-excel-file/utility';

export type CellValue = string | number | null;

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
  const styles = new Map<number | undefined, string | number | undefined>();
  function rowXml(values: CellValue[], index: number) {
    const cells = values.map((value, column) =>
      cellXml(value, `r="${getCellAddress(index + 1, column)}" s="${styles.get(column)}"`),
    );
    return `<row r="${index + 2}">${cells.join('')}</row>`;
  }
  return {
    files: {
      transform: {
        'xl/worksheets/sheet{id}.xml': {
          transformElementAttributes(tag, attributes, column) {
            if (tag === 'c') styles.set(column, attributes.s);
            return attributes;
          },
          transformElementContent: (tag, content) =>
            tag === 'sheetData' && content
              ? content.slice(0, content.lastIndexOf('<row')) + rows.map(rowXml).join('')
              : content,
        },
      },
    },
  };
}
