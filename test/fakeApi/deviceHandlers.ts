import { createPage } from './FakeApi';

/** Writes change the `devices` array in place, so a test can assert on it. */
export function createDeviceHandlers({ devices = [], readings = [] }) {
  // Outlives a deleted reading and an unpaired device, as on the server.
  const idsByDeviceId = new Map(devices.map((device) => [device.id, device.recent_reading_ids]));

  function addReadingIds(device) {
    const currentIds = readings
      .filter(({ device_id }) => device_id === device.id)
      .map(({ id }) => id);
    const readingIds = [...new Set([...currentIds, ...(idsByDeviceId.get(device.id) ?? [])])];
    idsByDeviceId.set(device.id, readingIds);
    return { ...device, recent_reading_ids: readingIds };
  }

  function removeDevice(deviceId) {
    const index = devices.findIndex(({ id }) => id === deviceId);
    if (index !== -1) {
      devices.splice(index, 1);
    }
  }

  return {
    'GET /devices': () => createPage(devices.map(addReadingIds)),
    'PUT /devices/:id': ({ params, body }) => {
      removeDevice(params.id);
      devices.push(addReadingIds({ ...body, id: params.id }));
      return devices.at(-1);
    },
    'DELETE /devices/:id': ({ params }) => removeDevice(params.id),
  };
}
