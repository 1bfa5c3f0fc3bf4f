import UPNG from '@pdf-lib/upng';

const SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
// The type and checksum of the IEND chunk.
const TRAILER = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];

/** Throws for a truncated image or an error page, which the map would draw as an area without rain. */
export function validatePng(body: ArrayBuffer): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(body);
  const hasBytesAt = (offset: number, expected: number[]): boolean =>
    expected.every((byte, index) => bytes[offset + index] === byte);
  if (!hasBytesAt(0, SIGNATURE) || !hasBytesAt(bytes.length - TRAILER.length, TRAILER)) {
    throw new Error(`body of ${bytes.length} bytes is not a complete PNG`);
  }
  return bytes;
}

export interface DecodedImage {
  width: number;
  height: number;
  rgba: Uint8Array;
}

export function decodePng(bytes: Uint8Array): DecodedImage {
  const image = UPNG.decode(bytes.slice().buffer);
  const [pixels = new ArrayBuffer(0)] = UPNG.toRGBA8(image);
  return { width: image.width, height: image.height, rgba: new Uint8Array(pixels) };
}
