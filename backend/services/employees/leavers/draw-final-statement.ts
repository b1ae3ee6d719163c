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
const LINE_HEIGHT = 22;
const SIGNATURE_WIDTH = mm(78);

function drawSection(pdf: Pdf, { title, lines }: StatementSection) {
  pdf
    .font('bold', 12)
    .fillColor(ink.brand)
    .text(title, MARGIN, pdf.y + 16);
  let y = pdf.y + 2;
  for (const [label, value] of lines) {
    pdf
      .font('regular', 10)
      .fillColor(ink.text)
      .text(label, MARGIN, y + 4);
    pdf.font('bold').text(value, MARGIN, y + 4, { width: WIDTH, align: 'right' });
    y += LINE_HEIGHT;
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
    drawSection(pdf, {
      title: employee.name,
      lines: [
        ['CPF', formatCpf(employee.cpf)],
        [words.registration, employee.registration],
        [words.hiredOn, dayFirst(employee.hiredOn)],
        [words.lastDay, dayFirst(statement.to)],
      ],
    });
    for (const section of sections) drawSection(pdf, section);

    pdf.font('bold', 9).fillColor(ink.alert).moveDown();
    for (const caution of cautions) pdf.text(caution);
    pdf
      .font('regular')
      .fillColor(ink.muted)
      .text(`${words.law} ${words.issued} ${dayFirst(today)}.`);
    drawSignatureLines(pdf, [employee.name, company.name]);
  });
}
