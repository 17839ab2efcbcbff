export async function listFreeSlots(doctor) {
  return (await doctor.api.get(`/doctors/${doctor.id}/slots`)).body.items;
}
