import { once } from 'node:events';
import http from 'node:http';
import { describe, expect, it } from 'vitest';
import { IHEALTH_CSV, importCsv } from '../factories/imports.js';
import { createDoctor, createPatient } from '../factories/users.js';
import { setUpServer } from '../support/set-up-server.js';

const server = await setUpServer();

describe('refused requests', () => {
  it.each([
    ['invalid_import_file', 'file', ''],
    ['import_units_required', 'units', 'Date,Glucose\n2025-03-14 07:30,25'],
    ['import_date_order_required', 'date_order', 'Date,SYS,DIA\n03/04/2025 07:30,120,80'],
  ])('returns %s with a message for %s', async (code, field, csv) => {
    const patient = await createPatient(server);

    const response = await importCsv(patient, csv);

    expect(response).toMatchObject({
      status: 422,
      body: { code, field_errors: { [field]: expect.any(String) } },
    });
  });

  it('returns 413 before it receives a body above 20 MB', async () => {
    const { token } = await createPatient(server);
    const headers = {
      authorization: `Bearer ${token}`,
      'content-type': 'text/csv',
      'content-length': 20 * 1024 * 1024 + 1,
    };
    const request = http.request(`${server.url}/imports?time_zone=UTC`, {
      method: 'POST',
      headers,
    });

    request.flushHeaders();
    const [response] = await once(request, 'response');
    request.destroy();

    expect(response.statusCode).toBe(413);
  });

  it('returns 400 for a body that is not text/csv', async () => {
    const patient = await createPatient(server);

    const response = await patient.api.post('/imports?time_zone=UTC').send({ csv: IHEALTH_CSV });

    expect(response.status).toBe(400);
  });

  it('returns 403 for a doctor', async () => {
    const response = await importCsv(await createDoctor(server), IHEALTH_CSV);

    expect(response.status).toBe(403);
  });
});
