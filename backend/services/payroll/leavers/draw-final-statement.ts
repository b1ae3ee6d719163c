import type { Company } from '@prumo/core/contracts/company/companies';
import type { Language } from '@prumo/core/contracts/language';
import type { FinalStatement } from '@prumo/core/contracts/employees/leavers';
import {
  describeFinalStatement,
  type StatementSection,
} from '@prumo/core/rules/employees/final-statement';
import { describeIdsOf, formatCpf } from '@prumo/core/rules/tax-ids';
import { dayFirst } from '@prumo/core/time/calendar';
import type { LocalDate } from '@prumo/core/time/units';
import { drawPdf, ink, mm, type Pdf } from '../../../plumbing/pdf/document';

const wording = {
  pt: {
    title: 'Demonstrativo final de horas',
    registration: 'Matrícula',
    hiredOn: 'Admissão',
    lastDay: 'Último dia',
    law: 'Na rescisão, o crédito não compensado é pago como hora extra (CLT, art. 59, § 3º).',
    issued: 'Emitido em',
  },
  en: {
    title: 'Final statement of hours',
    registration: 'Registration',
    hiredOn: 'Hired on',
    lastDay: 'Last day',
    law: 'On leaving, unused credit is paid as overtime (CLT, art. 59, § 3).',
    issued: 'Issued on',
  },
};

const MARGIN = mm(20);
const WIDTH = mm(170);
const TALLEST_LINE = 22;
/** What the title, the headings, the cautions and the signatures leave of the page. */
const ROOM_FOR_LINES = 400;
const SIGNATURE_WIDTH = mm(78);

function drawSection(pdf: Pdf, { title, lines }: StatementSection, lineHeight: number) {
  pdf
    .font('bold', 12)
    .fillColor(ink.brand)
    .text(title, MARGIN, pdf.y + 12);
  const fontSize = Math.min(10, lineHeight * 0.7);
  const inset = (lineHeight - 1.36 * fontSize) / 2;
  let y = pdf.y + 2;
  for (const [label, value] of lines) {
    pdf
      .font('regular', fontSize)
      .fillColor(ink.text)
      .text(label, MARGIN, y + inset);
    pdf.font('bold').text(value, MARGIN, y + inset, { width: WIDTH, align: 'right' });
    y += lineHeight;
    pdf
      .moveTo(MARGIN, y)
      .lineTo(MARGIN + WIDTH, y)
      .lineWidth(0.5)
      .stroke(ink.rule);
  }
  pdf.y = y;
}

function drawSignatureLines(pdf: Pdf, names: string[]) {
  const y = pdf.y + mm(20);
  for (const [index, name] of names.entries()) {
    const x = MARGIN + index * (WIDTH - SIGNATURE_WIDTH);
    pdf
      .moveTo(x, y)
      .lineTo(x + SIGNATURE_WIDTH, y)
      .stroke(ink.muted);
    pdf.text(name, x, y + 4, {
      width: SIGNATURE_WIDTH,
      height: 28,
      align: 'center',
      ellipsis: true,
    });
  }
}

export function drawFinalStatement(page: {
  statement: FinalStatement;
  company: Company;
  language: Language;
  today: LocalDate;
}) {
  const { statement, company, language, today } = page;
  const { employee } = statement;
  const words = wording[language];
  const { sections, cautions } = describeFinalStatement(statement, language);

  return drawPdf({ title: words.title, size: 'A4', margin: MARGIN, lang: language }, (pdf) => {
    pdf.font('bold', 20).fillColor(ink.text).text(words.title);
    pdf
      .font('regular', 10)
      .fillColor(ink.muted)
      .text(`${company.name} · ${describeIdsOf(company)}`);
    const person: StatementSection = {
      title: employee.name,
      lines: [
        ['CPF', formatCpf(employee.cpf)],
        [words.registration, employee.registration],
        [words.hiredOn, dayFirst(employee.hiredOn)],
        [words.lastDay, dayFirst(statement.to)],
      ],
    };
    const all = [person, ...sections];
    const lineHeight = Math.min(
      TALLEST_LINE,
      ROOM_FOR_LINES / all.flatMap(({ lines }) => lines).length,
    );
    for (const section of all) drawSection(pdf, section, lineHeight);

    pdf.font('bold', 9).fillColor(ink.alert).moveDown();
    for (const caution of cautions) pdf.text(caution);
    pdf
      .font('regular')
      .fillColor(ink.muted)
      .text(`${words.law} ${words.issued} ${dayFirst(today)}.`);
    drawSignatureLines(pdf, [employee.name, company.name]);
  });
}
