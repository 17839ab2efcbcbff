import { buildSlot } from '../factories/scheduling';
import { createPage } from './FakeApi';

/** Lists, creates and deletes the items at `path`. */
function createCollectionHandlers(path, initialItems, defaults = {}) {
  let items = initialItems;
  return {
    [`GET ${path}`]: () => createPage(items),
    [`POST ${path}`]: ({ body }) => {
      items = [...items, { id: `item-${items.length}`, ...defaults, ...body }];
      return items.at(-1);
    },
    [`DELETE ${path}/:id`]: ({ params }) => {
      items = items.filter((item) => item.id !== params.id);
    },
  };
}

function buildAppointmentSlot(appointment) {
  const { starts_at, status } = appointment;
  return status.startsWith('cancelled')
    ? buildSlot({ starts_at, status: 'blocked' })
    : buildSlot({ starts_at, status: 'booked', appointment });
}

export function createScheduleHandlers(data) {
  const { user, slots = [], appointments = [], recurrenceRules = [], absences = [] } = data;
  const slotsById = new Map(slots.map((slot) => [slot.id, { ...slot }]));

  function listSlots() {
    return [...slotsById.values(), ...appointments.map(buildAppointmentSlot)]
      .map((slot) => ({ appointment: null, absence_id: null, ...slot }))
      .sort((first, second) => Date.parse(first.starts_at) - Date.parse(second.starts_at));
  }

  return {
    'GET /slots': ({ query }) => ({
      ...createPage(listSlots()),
      ...query,
      time_zone: user?.doctor_profile?.time_zone,
    }),
    'POST /slots': ({ body }) => {
      const slot = buildSlot(body);
      slotsById.set(slot.id, slot);
      return slot;
    },
    'PATCH /slots/:id': ({ params, body }) => Object.assign(slotsById.get(params.id), body),
    'DELETE /slots/:id': ({ params }) => {
      slotsById.delete(params.id);
    },
    ...createCollectionHandlers('/recurrence-rules', recurrenceRules),
    ...createCollectionHandlers('/absences', absences, { booked_count: 0 }),
  };
}
