import { encode } from 'uqr';

const WIDTH = 640;
const HEIGHT = 480;
const DOTS_PER_MODULE = 9;

/** A one-frame Y4M video of a QR code, for Chromium to play as its camera. */
export function qrVideoOf(text) {
  const { data, size } = encode(text);
  const moduleAt = (dot, extent) => Math.floor((dot - extent / 2) / DOTS_PER_MODULE + size / 2);
  const brightness = Uint8Array.from({ length: WIDTH * HEIGHT }, (_, dot) =>
    data[moduleAt(Math.floor(dot / WIDTH), HEIGHT)]?.[moduleAt(dot % WIDTH, WIDTH)] ? 16 : 235,
  );
  return Buffer.concat([
    Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`),
    brightness,
    Buffer.alloc((WIDTH * HEIGHT) / 2, 128),
  ]);
}
