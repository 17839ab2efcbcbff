import { openScreen, pressButton } from './actions';

/** Books the default slot of the default doctor. */
export async function bookSlot() {
  await openScreen('DoctorProfile', { doctorId: 'doctor-1' });
  await pressButton(/^9:00.AM$/);
}
