export interface PrintedLine {
  text: string;
  kind: 'text' | 'qr';
  bold: boolean;
  large: boolean;
}

/** Code page 860, from 0x80. */
const PORTUGUESE = 'ÇüéâãàÁçêÊèÍÔìÃÂÉÀÈôõòÚùÌÕÜ¢£Ù₧ÓáíóúñÑªº¿Ò';
const PORTUGUESE_PAGE = 3;

const LINE_FEED = 0x0a;
const PREFIXES: Record<number, string> = { 0x1b: 'ESC', 0x1c: 'FS', 0x1d: 'GS' };

const commandLengths: Record<string, number> = {
  'ESC @': 2,
  'ESC E': 3,
  'ESC M': 3,
  'ESC a': 3,
  'ESC t': 3,
  'FS .': 2,
  'GS !': 3,
  'GS V': 3,
};

const STORE_QR_DATA = 0x50;

/** What a printer would put on paper. Like a strict printer, it stops at a command it lacks. */
export function readEscPos(bytes: Uint8Array): PrintedLine[] {
  const lines: PrintedLine[] = [];
  const style = { bold: false, large: false };
  let line: PrintedLine = { text: '', kind: 'text', ...style };
  let page = 0;

  for (let at = 0; at < bytes.length;) {
    const [byte = 0, letter = 0, first = 0, second = 0, third = 0] = bytes.subarray(at, at + 5);
    if (byte === LINE_FEED) {
      lines.push(line);
      line = { ...line, text: '' };
    } else if (byte >= 0x20) {
      const accented = page === PORTUGUESE_PAGE ? PORTUGUESE[byte - 0x80] : undefined;
      const character = byte < 0x80 ? String.fromCharCode(byte) : (accented ?? '�');
      line = { ...line, ...style, text: line.text + character };
    } else {
      const command = `${PREFIXES[byte] ?? byte} ${String.fromCharCode(letter)}`;
      const length = command === 'GS (' ? 5 + second + 256 * third : commandLengths[command];
      if (!length) throw new Error(`Unknown printer command: ${command}`);
      if (command === 'ESC t') page = first;
      if (command === 'ESC E') style.bold = first === 1;
      if (command === 'GS !') style.large = first > 0;
      if (command === 'GS (' && bytes[at + 6] === STORE_QR_DATA) {
        const text = String.fromCharCode(...bytes.subarray(at + 8, at + length));
        lines.push({ ...style, kind: 'qr', text });
      }
      at += length - 1;
    }
    at += 1;
  }
  return lines.filter(({ text }) => text.trim() !== '');
}
