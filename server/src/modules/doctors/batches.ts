import { chunk } from 'es-toolkit';
import type { Database, Transaction } from '../../db/client.js';
import { lockDoctors } from './service.js';
import { doctorProfiles } from './tables.js';

// Bounds how long a doctor's own request can wait for a batch.
const BATCH_SIZE = 100;

/** Passes every doctor to `processBatch`. Each batch is locked and committed separately. */
export async function processDoctorBatches(
  db: Database,
  processBatch: (tx: Transaction, doctorIds: string[]) => Promise<void>,
): Promise<void> {
  const doctors = await db.select({ id: doctorProfiles.user_id }).from(doctorProfiles);
  for (const batch of chunk(doctors, BATCH_SIZE)) {
    const doctorIds = batch.map((doctor) => doctor.id);
    await db.transaction(async (tx) => {
      await lockDoctors(tx, doctorIds);
      await processBatch(tx, doctorIds);
    });
  }
}
