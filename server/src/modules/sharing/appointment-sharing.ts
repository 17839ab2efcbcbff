import type { Context } from '../../dependencies.js';
import { appointments } from '../appointments/tables.js';
import { buildActivePairCondition, serializeAccess } from './access.js';
import { addAverages } from './averages.js';
import type { Grant } from './tables.js';

interface SharingColumns {
  grant: Grant | null;
  conditions: string[] | null;
}

/** Joins an appointment with the active grant from its patient to its doctor. */
export const isAppointmentGrant = buildActivePairCondition(
  appointments.patient_id,
  appointments.doctor_id,
);

/** Adds what the patient shares with the doctor. The query count does not depend on `rows`. */
export async function addSharing<Row extends SharingColumns>(context: Context, rows: Row[]) {
  const rowsWithAverages = await addAverages(context, rows, '30d');
  return rowsWithAverages.map((row) => {
    const { grant, conditions, averages } = row;
    return { ...row, sharing: grant && { ...serializeAccess(grant, conditions), averages } };
  });
}
