import { parseHex } from '../../../dev/bluetooth/hex';
import { COMMANDS, encodeRequest, parseResponse } from './frames';
import { parseRecord, parseRecordCount, parseSerialNumber, parseTime } from './records';

const parseData = (hex) => parseResponse(parseHex(hex)).data;

describe('requests', () => {
  it.each([
    ['readClock', 0, '512300000000a317'],
    ['readRecordCount', 0, '512b00000000a31f'],
    ['readRecordTime', 0, '512500000000a319'],
    ['readRecordValue', 999, '5126e7030000a304'],
  ])('encodes %s for position %i', (command, position, hex) => {
    expect(encodeRequest(command, position)).toEqual(parseHex(hex));
  });

  it('has no erase command', () => {
    expect(Object.values(COMMANDS)).not.toContain(0x52);
  });
});

describe('responses', () => {
  it.each([
    ['51266e000000a500', 'Invalid checksum: expected 138, received 0'],
    ['51266e000000a5', 'Invalid frame length: expected 8 bytes, received 7'],
    ['512300000000a317', 'Invalid response: start byte 81, direction 163'],
  ])('rejects %s', (hex, message) => {
    expect(() => parseData(hex)).toThrow(message);
  });

  it.each([
    ['51230427250da576', '2019-08-04T13:37:00'],
    ['512300000000a519', null],
  ])('parses the clock in %s as %s', (hex, time) => {
    expect(parseTime(parseData(hex))).toBe(time);
  });

  it.each([
    ['512b0000ffffa51f', 0],
    ['512bc2010000a5e4', 450],
  ])('parses the record count in %s as %i', (hex, count) => {
    expect(parseRecordCount(parseData(hex))).toBe(count);
  });

  it.each([
    ['5127efcdab89a50d', '512867452301a5ee', '0123456789ABCDEF'],
    ['512700000000a51d', '512800000000a51e', null],
  ])('parses the serial number in %s and %s as %s', (lowHex, highHex, serialNumber) => {
    expect(parseSerialNumber(parseData(lowHex), parseData(highHex))).toBe(serialNumber);
  });
});

describe('records', () => {
  it.each([
    ['51266e000000a58a', { kind: 'glucose', glucose_mgdl: 110, meal_context: null }],
    ['51265f000040a5bb', { kind: 'glucose', glucose_mgdl: 95, meal_context: 'before_meal' }],
    ['512658020080a5f6', { kind: 'glucose', glucose_mgdl: 600, meal_context: 'after_meal' }],
    ['512614000000a530', { kind: 'glucose', glucose_mgdl: 20, meal_context: null }],
    ['512659020000a577', 'hi'],
    ['512613000000a52f', 'lo'],
    ['5126780000c0a554', 'control_solution'],
    ['51262a000018a55e', 'other_analyte'],
    ['51262d00001ca565', 'other_analyte'],
    ['5126ffff0000a51a', 'failed_measurement'],
  ])('parses the glucose value in %s as %j', (hex, result) => {
    const record = parseRecord(parseData('51250427250da578'), parseData(hex), 'glucose');

    expect(record).toMatchObject({ localTime: '2019-08-04T13:37:00', result });
  });

  it.each([
    ['51250427a50da5f8', '5126785d5048a589', { systolic: 120, diastolic: 80, pulse: 72 }],
    ['51250427e58da5b8', '5126b6836960a51e', { systolic: 182, diastolic: 105, pulse: 96 }],
  ])('parses the blood pressure in %s and %s', (timeHex, valueHex, result) => {
    const record = parseRecord(parseData(timeHex), parseData(valueHex), 'bp');

    expect(record).toMatchObject({ localTime: '2019-08-04T13:37:00', result });
  });

  it.each([
    ['bp', '51250427a50da5f8', '5126785d5048a589'],
    ['glucose', '51250427250da578', '51266e000000a58a'],
  ])('recognizes a %s record of a combined meter', (kind, timeHex, valueHex) => {
    const record = parseRecord(parseData(timeHex), parseData(valueHex), 'combined');

    expect(record.result.kind).toBe(kind);
  });
});
