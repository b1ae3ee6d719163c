import { randomUUID } from 'node:crypto';
import { RECEIPT_TITLE } from '@prumo/core/contracts/receipts/receipts';
import { formatCnpj, formatCpf } from '@prumo/core/rules/tax-ids';
import { readEscPos } from '@prumo/dev/app/terminal-stand-ins/read-esc-pos';
import { PrinterError } from '@prumo/frontend/services/devices/printer/printer';
import { encodeSlip } from '@prumo/frontend/services/terminals/slips/esc-pos';
import { createPrintQueue } from '@prumo/frontend/services/terminals/slips/print-queue';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { useServer } from '../support/use-server';
import { openGate } from './gate';

const server = await useServer({ now: '2027-04-05 07:50' });

const linesOf = (slip, paper = 58) => readEscPos(encodeSlip(slip, paper));
const textOf = (lines) => lines.map(({ text }) => text.trim()).join(' ');

async function gateWithPrinter(paper = 58) {
  const gate = await openGate(server);
  gate.setTime('2027-04-05 08:03:59');
  const printer = { on: true, slips: [] };
  const queue = createPrintQueue(gate.runtime, async (slip) => {
    if (!printer.on) throw new PrinterError('bluetooth_off');
    printer.slips.push(linesOf(slip, paper));
  });
  return { gate, printer, queue };
}

test.each([
  [58, 32],
  [80, 48],
])('on %i mm paper the receipt has its legal contents in %i columns', async (paper, columns) => {
  const { gate, printer, queue } = await gateWithPrinter(paper);
  await queue.print((await gate.tap()).punch);
  const [{ nsr, fiscalHash }] = await gate.ledger();
  const [lines] = printer.slips;

  const contents = [
    RECEIPT_TITLE,
    'Padaria São João Ltda.',
    formatCnpj(gate.company.cnpj),
    gate.company.address,
    'Maria Conceição',
    formatCpf(gate.maria.cpf),
    '08:03:59 05/04/2027',
    `NSR: ${String(nsr).padStart(9, '0')}`,
    'INPI: programa sem registro',
  ];
  expect(contents.filter((text) => !textOf(lines).includes(text))).toEqual([]);
  expect(textOf(lines).replaceAll(' ', '')).toContain(fiscalHash);
  expect(lines.at(-1)).toMatchObject({ kind: 'qr', text: expect.stringContaining('/check/') });
  expect(Math.max(...lines.slice(0, -1).map(({ text }) => text.length))).toBe(columns);
});

test('an offline slip is provisional, with the terminal’s own number in place of an NSR', async () => {
  const { gate, printer, queue } = await gateWithPrinter();
  gate.tablet.online = false;
  await queue.print((await gate.tap()).punch);

  const text = textOf(printer.slips[0]);
  expect(text).toMatch(/^COMPROVANTE PROVISÓRIO.*Maria Conceição.*08:03:59.*NSR pendente.*nº 1 /);
  expect(text).not.toContain(RECEIPT_TITLE);
});

test('a failed print keeps the punch, and prints once when repeated', async () => {
  const { gate, printer, queue } = await gateWithPrinter();
  printer.on = false;
  const { punch } = await gate.tap();
  await queue.print(punch);
  expect(queue.status.getState()).toEqual({ unprinted: [punch], failure: 'bluetooth_off' });
  expect(await gate.ledger()).toHaveLength(1);

  printer.on = true;
  await Promise.all([queue.printAgain(), queue.printAgain()]);
  expect(printer.slips.map(textOf)).toEqual([expect.stringContaining(RECEIPT_TITLE)]);
  expect(queue.status.getState().unprinted).toEqual([]);
});

test('a punch already made at another gate stays in view as refused, and gets no slip', async () => {
  const { gate, printer, queue } = await gateWithPrinter();
  const [elsewhere] = await gate.company.punch(gate.maria, '2027-04-05', '08:03:30');
  await queue.print((await gate.tap()).punch);

  expect(printer.slips).toEqual([]);
  expect(await gate.runtime.dependencies.outbox.list('punch', ['refused'])).toMatchObject([
    { lastError: { code: 'punch_already_recorded' } },
  ]);
  for (const id of [elsewhere.id, randomUUID()]) {
    expect((await gate.tablet.client.attempt('GET', `/terminal/receipts/${id}`)).status).toBe(403);
  }
});

test('letters that the printer lacks become their nearest', () => {
  const text = 'D’Ávila Mu\u0308ller Björk 😀';
  expect(textOf(linesOf([{ kind: 'line', text }]))).toBe("D'Ávila Müller Bjork ?");
});

test('no text becomes a printer command', () => {
  const commandBytes = (text) =>
    [...encodeSlip([{ kind: 'line', text: `x${text}` }], 58)].filter((b) => b < 32 && b !== 10);
  const troublemakers = fc.constantFrom('\x1b', '\x1d', '\x1c', '\x10', '\x00', '←', '↔', 'p', 'V');
  const texts = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: troublemakers }));
  fc.assert(
    fc.property(texts, (text) => void expect(commandBytes(text)).toEqual(commandBytes(''))),
    { seed: 671, numRuns: 200 },
  );
});
