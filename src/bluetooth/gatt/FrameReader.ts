import { FrameError } from '../FrameError';
import { createMeterTime, type MeterTime } from '../meterTime';

const SPECIAL_SFLOATS = new Map([
  [0x07fe, Infinity],
  [0x07ff, NaN],
  [0x0800, NaN],
  [0x0801, NaN],
  [0x0802, -Infinity],
]);

export function hasBit(flags: number, bit: number): boolean {
  return (flags & (1 << bit)) !== 0;
}

/** Reads the little-endian fields of a Bluetooth SIG characteristic value in order. */
export class FrameReader {
  private offset = 0;

  constructor(private readonly frame: Uint8Array) {}

  readUint8(): number {
    const byte = this.frame[this.offset++];
    if (byte === undefined) {
      throw new FrameError(
        `Invalid frame length: expected at least ${this.offset} bytes, received ${this.frame.length}`,
      );
    }
    return byte;
  }

  readUint16(): number {
    return this.readUint8() | (this.readUint8() << 8);
  }

  readInt16(): number {
    return extendSign(this.readUint16(), 16);
  }

  /** Reads an IEEE 11073 16-bit float, multiplied by 10 to the power of `scaleExponent`. */
  readSfloat(scaleExponent = 0): number {
    const word = this.readUint16();
    const mantissa = extendSign(word & 0x0fff, 12);
    const exponent = extendSign(word >> 12, 4) + scaleExponent;
    // Parsing a decimal literal avoids the rounding error of multiplying by a power of ten.
    return SPECIAL_SFLOATS.get(word) ?? Number(`${mantissa}e${exponent}`);
  }

  readDateTime(): MeterTime | null {
    return createMeterTime({
      year: this.readUint16(),
      month: this.readUint8(),
      day: this.readUint8(),
      hour: this.readUint8(),
      minute: this.readUint8(),
      second: this.readUint8(),
    });
  }

  skipBytes(byteCount: number): void {
    this.offset += byteCount;
  }
}

function extendSign(value: number, bitCount: number): number {
  return hasBit(value, bitCount - 1) ? value - 2 ** bitCount : value;
}
