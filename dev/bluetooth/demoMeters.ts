import { set, startOfToday, subDays } from 'date-fns';
import { createForaGlucoseRecord, createForaMeter, createForaPressureRecord } from './foraMeter';
import { createGattGlucometer, createGattPressureMonitor } from './gattMeters';
import type { SimulatedMeter } from './SimulatedMeter';

const FULL_MEMORY_RECORD_COUNT = 1000;
const RECORDS_PER_DAY = 4;
const LO_SENSOR_STATUS = 0x40;

/** Records predate today, so they are never in the future and keep their ids until midnight. */
function getPastTime(daysAgo: number, hours: number, minutes: number): Date {
  return set(subDays(startOfToday(), daysAgo), { hours, minutes });
}

/** `recordLimit` keeps only the oldest records of each meter, as on an earlier day. */
export function createDemoMeters(recordLimit?: number): SimulatedMeter[] {
  return [
    createForaMeter({
      name: 'FORA GD40',
      serialNumber: '4272201900418735',
      records: [
        createForaGlucoseRecord(getPastTime(3, 7, 42), 104, 'before_meal'),
        createForaGlucoseRecord(getPastTime(3, 13, 55), 151, 'after_meal'),
        createForaGlucoseRecord(getPastTime(2, 7, 31), 120, 'control_solution'),
        createForaGlucoseRecord(getPastTime(2, 7, 38), 97, 'before_meal'),
        createForaGlucoseRecord(getPastTime(2, 20, 12), 601),
        createForaGlucoseRecord(getPastTime(1, 7, 47), 109, 'before_meal'),
        createForaGlucoseRecord(getPastTime(1, 19, 26), 132, 'after_meal'),
      ].slice(0, recordLimit),
      badChecksumPosition: 1,
    }),
    createForaMeter({
      name: 'FORA P30 PLUS',
      serialNumber: '3129202100052264',
      records: [
        createForaPressureRecord(getPastTime(3, 8, 5), 128, 82, 71),
        createForaPressureRecord(getPastTime(3, 21, 10), 122, 78, 68),
        createForaPressureRecord(getPastTime(2, 8, 12), 52, 28, 64),
        createForaPressureRecord(getPastTime(2, 8, 16), 134, 85, 74),
        createForaPressureRecord(getPastTime(1, 8, 3), 126, 79, 70),
        createForaPressureRecord(getPastTime(1, 21, 24), 119, 76, 66),
      ].slice(0, recordLimit),
      disconnectPosition: 3,
    }),
    createForaMeter({
      name: 'FORA 6 CONNECT',
      serialNumber: '4183202200907751',
      records: createFullMemory().slice(0, recordLimit),
    }),
    createGattGlucometer({
      name: 'iHealth Glucometer',
      serialNumber: 'GM2204517',
      records: [
        { time: getPastTime(3, 6, 58), mgdl: 94, meal: 'fasting' as const },
        { time: getPastTime(2, 12, 20), mgdl: 112, meal: 'before_meal' as const },
        // The meter sends this record twice.
        { time: getPastTime(2, 12, 20), mgdl: 112, meal: 'before_meal' as const },
        { time: getPastTime(2, 16, 4), mgdl: 115, isControlSolution: true },
        { time: getPastTime(1, 9, 15), mgdl: 10, sensorStatus: LO_SENSOR_STATUS },
        { time: getPastTime(1, 14, 35), mgdl: 146, meal: 'after_meal' as const },
      ].slice(0, recordLimit),
      clockOffsetMinutes: 60,
    }),
    createGattPressureMonitor({
      name: 'iHealth KD-926',
      serialNumber: 'KD9260833',
      records: [
        { time: getPastTime(3, 7, 20), systolic: 124, diastolic: 79, pulse: 69, userNumber: 1 },
        { time: getPastTime(3, 7, 31), systolic: 142, diastolic: 91, pulse: 77, userNumber: 2 },
        { time: getPastTime(2, 7, 18), systolic: 131, diastolic: 83, pulse: 72, userNumber: 1 },
        { time: getPastTime(2, 19, 2), systolic: 275, diastolic: 170, pulse: 88, userNumber: 1 },
        { time: getPastTime(1, 7, 25), systolic: 118, diastolic: 75, pulse: 65, userNumber: 1 },
        { time: getPastTime(1, 7, 36), systolic: 138, diastolic: 88, pulse: 75, userNumber: 2 },
      ].slice(0, recordLimit),
    }),
  ];
}

function createFullMemory() {
  return Array.from({ length: FULL_MEMORY_RECORD_COUNT }, (_, index) => {
    const daysAgo = Math.ceil((FULL_MEMORY_RECORD_COUNT - index) / RECORDS_PER_DAY);
    const time = getPastTime(daysAgo, 7 + 4 * (index % RECORDS_PER_DAY), 10);
    // Derived from the time, so that a record keeps its value from one day to the next.
    const variation = (time.getDate() * 17 + time.getHours() * 7) % 35;
    return index % 2 === 0
      ? createForaGlucoseRecord(time, 88 + variation, 'before_meal')
      : createForaGlucoseRecord(time, 118 + variation, 'after_meal');
  });
}
