import { sendRequest } from './apiClient';
import { ApiError, getFailureCode } from './ApiError';
import type { AbsenceInput, RecurrenceRuleInput, Slot, SlotInput } from './schema.generated';
import type { QueryParams } from './types';

export function fetchSchedule(query: QueryParams<'get', '/slots'>, signal: AbortSignal) {
  return sendRequest('get', '/slots', { query, signal });
}

/** Skips slots that overlap existing ones, so that a retry completes an interrupted call. */
export async function createSlots(slots: SlotInput[]) {
  let skippedCount = 0;
  for (const body of slots) {
    try {
      await sendRequest('post', '/slots', { body });
    } catch (error) {
      if (getFailureCode(error) !== 'slot_overlap') {
        throw error;
      }
      skippedCount += 1;
    }
  }
  if (skippedCount === slots.length) {
    throw new ApiError('slot_overlap', `All ${slots.length} slots overlap existing slots`);
  }
  return { createdCount: slots.length - skippedCount, skippedCount };
}

export function setSlotStatus(id: string, status: Exclude<Slot['status'], 'booked'>) {
  return sendRequest('patch', '/slots/{id}', { path: { id }, body: { status } });
}

export function deleteSlot(id: string) {
  return sendRequest('delete', '/slots/{id}', { path: { id } });
}

export function fetchRecurrenceRules(signal: AbortSignal) {
  return sendRequest('get', '/recurrence-rules', { signal });
}

export function createRecurrenceRule(body: RecurrenceRuleInput) {
  return sendRequest('post', '/recurrence-rules', { body });
}

export function deleteRecurrenceRule(id: string) {
  return sendRequest('delete', '/recurrence-rules/{id}', { path: { id } });
}

export function fetchAbsences(signal: AbortSignal) {
  return sendRequest('get', '/absences', { signal });
}

export function createAbsence(body: AbsenceInput) {
  return sendRequest('post', '/absences', { body });
}

export function deleteAbsence(id: string) {
  return sendRequest('delete', '/absences/{id}', { path: { id } });
}
