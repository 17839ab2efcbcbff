import { FrameError } from '../FrameError';
import { FrameReader } from './FrameReader';

// The op code that deletes records is deliberately absent.
const OP_CODES = { reportRecords: 1, reportCount: 4, countResponse: 5, completion: 6 };
const OPERATORS = { all: 1, greaterOrEqual: 3 };
const SEQUENCE_NUMBER_FILTER = 1;
const RESPONSE_CODES = { success: 1, noRecords: 6 };

export type RecordAccessResponse =
  | { type: 'count'; storedCount: number }
  | { type: 'completion'; responseCode: number; isSuccess: boolean };

export function encodeCountRequest(): Uint8Array {
  return Uint8Array.of(OP_CODES.reportCount, OPERATORS.all);
}

/** Requests the records from `firstSequenceNumber` on, or all records for null. */
export function encodeRecordsRequest(firstSequenceNumber: number | null): Uint8Array {
  if (firstSequenceNumber === null) {
    return Uint8Array.of(OP_CODES.reportRecords, OPERATORS.all);
  }
  return Uint8Array.of(
    OP_CODES.reportRecords,
    OPERATORS.greaterOrEqual,
    SEQUENCE_NUMBER_FILTER,
    firstSequenceNumber & 0xff,
    firstSequenceNumber >> 8,
  );
}

/** Parses an indication of the Record Access Control Point (0x2A52). */
export function parseRecordAccessResponse(frame: Uint8Array): RecordAccessResponse {
  const reader = new FrameReader(frame);
  const opCode = reader.readUint8();
  reader.skipBytes(1); // Operator.
  if (opCode === OP_CODES.countResponse) {
    return { type: 'count', storedCount: reader.readUint16() };
  }
  if (opCode !== OP_CODES.completion) {
    throw new FrameError(`Invalid record access response: op code ${opCode}`);
  }
  reader.skipBytes(1); // Op code of the request.
  const responseCode = reader.readUint8();
  const isSuccess = Object.values(RESPONSE_CODES).includes(responseCode);
  return { type: 'completion', responseCode, isSuccess };
}
