import {
  BluetoothError,
  hasErrorCode,
  type BluetoothConnection,
  type Characteristic,
} from '../../adapters/bluetooth';
import {
  UNREADABLE_RECORD,
  type DeviceSession,
  type FetchOptions,
  type MeterRecord,
} from '../DeviceDriver';
import { tryParse } from '../FrameError';
import type { MeterTime } from '../meterTime';
import { NotificationQueue } from '../NotificationQueue';
import {
  COMMANDS,
  COMMUNICATION_MODE_COMMAND,
  encodeRequest,
  parseResponse,
  type CommandName,
} from './frames';
import {
  parseRecord,
  parseRecordCount,
  parseSerialNumber,
  parseTime,
  type RecordFormat,
} from './records';

export const FORA_CHARACTERISTIC: Characteristic = {
  serviceUuid: '00001523-1212-efde-1523-785feabcd123',
  uuid: '00001524-1212-efde-1523-785feabcd123',
};

const RESPONSE_TIMEOUT_MS = 3_000;
const MAX_REQUEST_ATTEMPTS = 3;

type ResponseFailure = 'timeout' | 'invalid_frame';

/** ForaCare's protocol of 8-byte frames, with one request in flight at a time. */
export class ForaSession implements DeviceSession {
  // No source confirms how a request selects a user, so only the default memory is read.
  readonly supportsUserNumber = false;
  private readonly responses: NotificationQueue;

  constructor(
    private readonly connection: BluetoothConnection,
    private readonly format: RecordFormat,
  ) {
    this.responses = new NotificationQueue(connection, [FORA_CHARACTERISTIC]);
  }

  async readSerialNumber(): Promise<string | null> {
    try {
      const lowData = await this.sendRequest('readSerialNumberLow');
      return parseSerialNumber(lowData, await this.sendRequest('readSerialNumberHigh'));
    } catch (error) {
      if (!hasErrorCode(error, 'timeout')) {
        throw error;
      }
      // Distinguishes a model without these commands from a meter that does not respond at all.
      await this.readClock();
      return null;
    }
  }

  async readClock(): Promise<MeterTime | null> {
    return parseTime(await this.sendRequest('readClock'));
  }

  async fetchRecords(sinceIndex: number | null, options: FetchOptions): Promise<void> {
    const storedCount = parseRecordCount(await this.sendRequest('readRecordCount'));
    options.onStoredCount(storedCount);

    // Position 0 is the newest record. Records of the same minute share an index.
    let hasReachedIndex = false;
    for (let position = 0; position < storedCount; position++) {
      const record = await this.readRecord(position);
      const isAtIndex = sinceIndex !== null && record.index === sinceIndex;
      if (hasReachedIndex && !isAtIndex) {
        return;
      }
      hasReachedIndex = isAtIndex;
      options.onRecord(record);
    }
  }

  disconnect(): Promise<void> {
    return this.connection.disconnect();
  }

  private async readRecord(position: number): Promise<MeterRecord> {
    // Responses carry no position, so continuing after a failure here could pair a late time
    // response with the next record's value.
    const timeData = await this.sendRequest('readRecordTime', position);
    try {
      const valueData = await this.sendRequest('readRecordValue', position);
      return parseRecord(timeData, valueData, this.format);
    } catch (error) {
      if (hasErrorCode(error, 'invalid_frame')) {
        return UNREADABLE_RECORD;
      }
      throw error;
    }
  }

  private async sendRequest(command: CommandName, position = 0): Promise<DataView> {
    for (let attempt = 1; ; attempt++) {
      await this.connection.write(FORA_CHARACTERISTIC, encodeRequest(command, position));
      const response = await this.receiveResponse(command);
      if (typeof response !== 'string') {
        return response;
      }
      if (attempt === MAX_REQUEST_ATTEMPTS) {
        throw new BluetoothError(response, `Command ${command} failed after ${attempt} attempts`);
      }
    }
  }

  private async receiveResponse(command: CommandName): Promise<DataView | ResponseFailure> {
    for (;;) {
      const notification = await this.responses.takeNext(RESPONSE_TIMEOUT_MS);
      if (notification === null) {
        return 'timeout';
      }
      const response = tryParse(parseResponse, notification.value);
      if (response === null || response.command === COMMUNICATION_MODE_COMMAND) {
        return 'invalid_frame';
      }
      // A frame with another command is a late response to a request that was repeated.
      if (response.command === COMMANDS[command]) {
        return response.data;
      }
    }
  }
}
