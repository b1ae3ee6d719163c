const MARKER = 0xff;
const [END_OF_IMAGE, START_OF_SCAN] = [0xd9, 0xda];

/** A baseline frame, Huffman tables, quantisation tables and the restart interval. */
const NEEDED_TO_DECODE = [0xc0, 0xc4, 0xdb, 0xdd];

/** An escaped 0xff, or one of the eight restart markers. */
const belongsToScan = (code = END_OF_IMAGE) => code === 0 || (code >= 0xd0 && code <= 0xd7);

function markerAfterScan(jpeg: Buffer, from: number) {
  let at = jpeg.indexOf(MARKER, from);
  while (at >= 0 && belongsToScan(jpeg[at + 1])) at = jpeg.indexOf(MARKER, at + 2);
  return at < 0 ? jpeg.length : at;
}

/**
 * The same JPEG with only what its pixels need: no EXIF, XMP, profile, comment or appended bytes.
 * Nothing unless it has a single scan, as a camera's has.
 */
export function bareJpegOf(jpeg: Buffer): Buffer | undefined {
  const kept = [jpeg.subarray(0, 2)];
  for (let at = 2; jpeg[at] === MARKER && at + 4 <= jpeg.length;) {
    const code = jpeg.readUInt8(at + 1);
    const next = at + 2 + jpeg.readUInt16BE(at + 2);
    if (code === START_OF_SCAN) {
      const end = markerAfterScan(jpeg, next);
      if (jpeg[end + 1] !== END_OF_IMAGE) return undefined;
      return Buffer.concat([...kept, jpeg.subarray(at, end + 2)]);
    }
    if (NEEDED_TO_DECODE.includes(code)) kept.push(jpeg.subarray(at, next));
    at = next;
  }
  return undefined;
}
