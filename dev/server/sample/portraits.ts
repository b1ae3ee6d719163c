import sharp from 'sharp';

const skins = ['#f1c9a5', '#c68b59', '#8d5a3b', '#e0ac7e', '#5f3b26'];
const hairs = ['#2b2118', '#6b4226', '#151515', '#9a9a9a'];
const shirts = ['#006ca5', '#1b7f3b', '#b3541e', '#6a4fa3', '#37474f', '#a83250', '#c9a227'];
const walls = ['#dfe9f1', '#efe6d8', '#dde9dd'];

/** A drawn face, different for each number. */
export function drawPortrait(number: number): Promise<Buffer> {
  const [skin, hair, shirt, wall] = [skins, hairs, shirts, walls].map(
    (colours) => colours[number % colours.length],
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="320" height="320" viewBox="0 0 100 100">
    <rect width="100" height="100" fill="${wall}"/>
    <rect x="27" y="16" width="46" height="${number % 2 ? 34 : 58}" rx="22" fill="${hair}"/>
    <ellipse cx="50" cy="103" rx="36" ry="29" fill="${shirt}"/>
    <rect x="43" y="60" width="14" height="20" rx="7" fill="${skin}"/>
    <ellipse cx="50" cy="47" rx="18" ry="21" fill="${skin}"/>
    <circle cx="43" cy="45" r="1.8"/><circle cx="57" cy="45" r="1.8"/>
    <path d="M43 56q7 6 14 0" fill="none" stroke="#40231a" stroke-width="1.6" stroke-linecap="round"/>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
