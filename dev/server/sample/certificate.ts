import { dayFirst } from '@prumo/core/time/calendar';
import type { LocalDate } from '@prumo/core/time/units';
import sharp from 'sharp';

/** A made-up clinic's note of attendance, as if photographed. */
export function drawCertificate(name: string, date: LocalDate): Promise<Buffer> {
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="720" height="540">
    <rect width="720" height="540" fill="#d9d2c5"/>
    <g transform="rotate(-1.5 360 270)" font-family="serif" text-anchor="middle" fill="#23303a">
      <rect x="40" y="36" width="640" height="468" fill="#fffdf8"/>
      <text x="360" y="110" font-size="30" fill="#1f6f63">Laboratório Exemplo</text>
      <text x="360" y="180" font-size="24">Declaração de comparecimento</text>
      <text x="360" y="250" font-size="20">${name} esteve nesta unidade</text>
      <text x="360" y="284" font-size="20">na manhã de ${dayFirst(date)}, para exames.</text>
      <path d="M270 410q30-60 45-10t40-15 35 10 60-20M240 430h240" fill="none" stroke="#27408b" stroke-width="2"/>
    </g></svg>`;
  return sharp(Buffer.from(drawing)).jpeg().toBuffer();
}
