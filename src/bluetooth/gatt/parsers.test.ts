import { parseHex } from '../../../dev/bluetooth/hex';
import { parseBloodPressureMeasurement } from './bloodPressure';
import { FrameReader } from './FrameReader';
import { parseGlucoseContext, parseGlucoseMeasurement } from './glucose';
import {
  encodeCountRequest,
  encodeRecordsRequest,
  parseRecordAccessResponse,
} from './recordAccess';

const TIME = 'ea070301080f00';

describe('field types', () => {
  it.each([
    ['7800', 120],
    ['a1f0', 16.1],
    ['ff0f', -1],
    ['0c10', 120],
    ['fe07', Infinity],
    ['0208', -Infinity],
    ['ff07', NaN],
    ['0008', NaN],
    ['0108', NaN],
  ])('parses the SFLOAT %s as %d', (hex, value) => {
    expect(new FrameReader(parseHex(hex)).readSfloat()).toBe(value);
  });

  it.each([
    ['a valid time', TIME, '2026-03-01T08:15:00'],
    ['an unknown year', '00000301080f00', null],
    ['an unknown day', 'ea070300080f00', null],
    ['30 February', 'ea07021e080f00', null],
    ['hour 24', 'ea070301180000', null],
    ['minute 60', 'ea070301083c00', null],
  ])('parses a date and time with %s', (_description, hex, time) => {
    expect(new FrameReader(parseHex(hex)).readDateTime()).toBe(time);
  });
});

describe('glucose measurement', () => {
  it.each([
    ['kg/L', `020100${TIME}6eb011`, 110],
    ['mol/L', `060100${TIME}32c011`, 90.08],
    ['a low battery and a clock fault', `0a0100${TIME}6eb0110108`, 110],
  ])('parses a value with %s', (_description, hex, mgdl) => {
    expect(parseGlucoseMeasurement(parseHex(hex)).record.result.glucose_mgdl).toBeCloseTo(mgdl, 6);
  });

  it.each([
    [`020a00${TIME}6eb04a`, 'control_solution'],
    [`020a00${TIME}6eb01a`, 'control_solution'],
    [`020a00${TIME}6eb041`, 'control_solution'],
    [`0a0b00${TIME}fe07112000`, 'hi'],
    [`0a0b00${TIME}0ab0114000`, 'lo'],
    [`0a0c00${TIME}6eb0110400`, 'failed_measurement'],
    [`020d00${TIME}ff0711`, 'failed_measurement'],
    [`000e00${TIME}`, 'failed_measurement'],
  ])('classifies %s as %s', (hex, result) => {
    expect(parseGlucoseMeasurement(parseHex(hex)).record.result).toBe(result);
  });

  it('adds a negative time offset across midnight', () => {
    const { record } = parseGlucoseMeasurement(parseHex(`030701${TIME}e4fd6eb011`));

    expect(record).toMatchObject({
      index: 263,
      rawTime: '2026-03-01T08:15:00',
      localTime: '2026-02-28T23:15:00',
    });
  });

  it('rejects a frame that lacks an announced field', () => {
    expect(() => parseGlucoseMeasurement(parseHex(`0a0100${TIME}6eb011`))).toThrow(
      'Invalid frame length: expected at least 14 bytes, received 13',
    );
  });

  it.each([
    ['02090003', 3],
    ['830900000132d002', 2],
    ['000900', null],
  ])('parses the meal code of context %s as %s', (hex, mealCode) => {
    expect(parseGlucoseContext(parseHex(hex))).toEqual({ sequenceNumber: 9, mealCode });
  });
});

describe('blood pressure measurement', () => {
  it('parses every optional field', () => {
    const { record } = parseBloodPressureMeasurement(parseHex(`1e780050005d00${TIME}4800020400`));

    expect(record).toMatchObject({
      localTime: '2026-03-01T08:15:00',
      userNumber: 2,
      result: { kind: 'bp', systolic: 120, diastolic: 80, pulse: 72 },
    });
  });

  it.each([
    ['kPa', '01a0f06bf07cf0', { kind: 'bp', systolic: 120, diastolic: 80, pulse: null }],
    [
      'a NaN pulse',
      '04780050005d00ff07',
      { kind: 'bp', systolic: 120, diastolic: 80, pulse: null },
    ],
    ['NaN pressures', '00ff07ff07ff07', 'failed_measurement'],
  ])('parses a frame with %s', (_description, hex, result) => {
    expect(parseBloodPressureMeasurement(parseHex(hex)).record.result).toEqual(result);
  });
});

describe('record access', () => {
  it('encodes the count request', () => {
    expect(encodeCountRequest()).toEqual(parseHex('0401'));
  });

  it.each([
    [null, '0101'],
    [1000, '010301e803'],
  ])('encodes the request for records from %s', (sequenceNumber, hex) => {
    expect(encodeRecordsRequest(sequenceNumber)).toEqual(parseHex(hex));
  });

  it('parses a record count', () => {
    expect(parseRecordAccessResponse(parseHex('0500e803')).storedCount).toBe(1000);
  });

  it.each([
    [1, true],
    [6, true],
    [4, false],
    [8, false],
  ])('maps response code %i to isSuccess %s', (responseCode, isSuccess) => {
    const response = parseRecordAccessResponse(Uint8Array.of(6, 0, 1, responseCode));

    expect(response).toEqual({ type: 'completion', responseCode, isSuccess });
  });
});
