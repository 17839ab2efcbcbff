import { FrameError } from '../FrameError';

/** The only commands that can be encoded. The protocol's erase command is deliberately absent. */
export const COMMANDS = {
  readClock: 0x23,
  readRecordTime: 0x25,
  readRecordValue: 0x26,
  readSerialNumberLow: 0x27,
  readSerialNumberHigh: 0x28,
  readRecordCount: 0x2b,
} as const;

export type CommandName = keyof typeof COMMANDS;

/** Can replace any response when the meter enters communication mode. */
export const COMMUNICATION_MODE_COMMAND = 0x54;

const FRAME_LENGTH = 8;
const START_BYTE = 0x51;
const REQUEST_DIRECTION = 0xa3;
const RESPONSE_DIRECTION = 0xa5;

/** A frame is the start byte, command, four data bytes, direction and checksum. */
export function encodeRequest(command: CommandName, position = 0): Uint8Array {
  const data = [position & 0xff, position >> 8, 0, 0];
  const body = Uint8Array.of(START_BYTE, COMMANDS[command], ...data, REQUEST_DIRECTION);
  return Uint8Array.of(...body, computeChecksum(body));
}

export function parseResponse(frame: Uint8Array): { command: number; data: DataView } {
  if (frame.length !== FRAME_LENGTH) {
    throw new FrameError(
      `Invalid frame length: expected ${FRAME_LENGTH} bytes, received ${frame.length}`,
    );
  }
  if (frame[0] !== START_BYTE || frame[6] !== RESPONSE_DIRECTION) {
    throw new FrameError(`Invalid response: start byte ${frame[0]}, direction ${frame[6]}`);
  }
  const checksum = computeChecksum(frame.subarray(0, -1));
  if (frame[7] !== checksum) {
    throw new FrameError(`Invalid checksum: expected ${checksum}, received ${frame[7]}`);
  }
  return {
    command: new DataView(frame.buffer, frame.byteOffset).getUint8(1),
    data: new DataView(frame.buffer, frame.byteOffset + 2, 4),
  };
}

function computeChecksum(bytes: Uint8Array): number {
  return bytes.reduce((sum, byte) => sum + byte, 0) & 0xff;
}
