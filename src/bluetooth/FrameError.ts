import { BluetoothError } from '../adapters/bluetooth';

/** The message must not hold the frame's bytes, which are health data. */
export class FrameError extends BluetoothError {
  constructor(message: string) {
    super('invalid_frame', message);
  }
}

/** Returns the result of `parseFrame`, or null if the frame is malformed. */
export function tryParse<Result>(
  parseFrame: (frame: Uint8Array) => Result,
  frame: Uint8Array,
): Result | null {
  try {
    return parseFrame(frame);
  } catch (error) {
    if (error instanceof FrameError) {
      return null;
    }
    throw error;
  }
}
