import { countBy, range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { deleteExpiredInvites } from '../../src/modules/sharing/invites.js';
import {
  acceptInvite,
  createInvite,
  createPatientWithRelative,
  createRelative,
  listGrants,
  postInvite,
  revokeGrant,
} from '../factories/sharing.js';
import { createDoctor, createPatient, createUser } from '../factories/users.js';
import { listNotifications } from '../support/requests.js';
import { setUpServer } from '../support/set-up-server.js';

const server = await setUpServer();

async function createOpenInvite(overrides = {}) {
  const patient = await createPatient(server);
  const relative = await createRelative(server);
  return { patient, relative, invite: await createInvite(patient, overrides) };
}

describe('creating an invite', () => {
  it('returns a 6-character code that expires after 48 hours', async () => {
    const { invite } = await createOpenInvite({ scope: 'glucose' });

    expect(invite).toMatchObject({
      code: expect.stringMatching(/^[2-9A-HJ-NP-Z]{6}$/),
      grantee_role: 'relative',
      scope: 'glucose',
      expires_at: '2027-02-03T12:00:00.000Z',
    });
  });

  it('allows 20 open invites', async () => {
    const patient = await createPatient(server);

    const responses = await Promise.all(range(21).map(() => postInvite(patient)));

    const refusals = responses.filter((response) => response.status !== 201);
    expect(refusals).toMatchObject([{ body: { code: 'invite_limit_reached' } }]);
  });

  it('lists neither expired nor used invites', async () => {
    const { patient, relative } = await createOpenInvite();
    server.clock.advanceTime({ hours: 48 });
    await acceptInvite(relative, await createInvite(patient)).expect(200);
    const openInvite = await createInvite(patient);

    const response = await patient.api.get('/invites');

    expect(response.body.items).toEqual([openInvite]);
  });
});

describe('accepting an invite', () => {
  it('creates a grant that both parties see', async () => {
    const { patient, relative, invite } = await createOpenInvite({ scope: 'glucose' });

    const { body: grant } = await acceptInvite(relative, invite);

    expect(grant).toMatchObject({
      owner_name: 'Maria Alvarez',
      grantee_name: 'Elena Ortiz',
      grantee_role: 'relative',
      scope: 'glucose',
      last_viewed_at: null,
    });
    expect(await listGrants(patient, 'outgoing')).toEqual([grant]);
    expect(await listGrants(relative, 'incoming')).toEqual([grant]);
  });

  it('ignores case and spaces', async () => {
    const { relative, invite } = await createOpenInvite();

    const response = await acceptInvite(relative, {
      code: [...invite.code.toLowerCase()].join(' '),
    });

    expect(response.status).toBe(200);
  });

  it('tells the owner who accepted, once for a double tap', async () => {
    const { patient, relative, invite } = await createOpenInvite();

    await Promise.all(range(2).map(() => acceptInvite(relative, invite).expect(200)));

    expect(await listNotifications(patient)).toMatchObject([
      { type: 'invite_accepted', grant: { grantee_name: 'Elena Ortiz' } },
    ]);
  });

  it('gives one grant to users who send one code concurrently', async () => {
    const { patient, invite } = await createOpenInvite();
    const users = await Promise.all(range(8).map(() => createRelative(server)));

    const responses = await Promise.all(users.map((user) => acceptInvite(user, invite)));

    expect(countBy(responses, ({ body, status }) => body.code ?? status)).toEqual({
      200: 1,
      invite_used: 7,
    });
    expect(await listGrants(patient)).toHaveLength(1);
  });

  it("replaces the pair's active grant", async () => {
    const { patient, relative } = await createPatientWithRelative(server);

    await acceptInvite(relative, await createInvite(patient, { scope: 'bp' }));

    expect(await listGrants(patient)).toMatchObject([{ scope: 'bp' }]);
  });

  it('does not restore a revoked grant with its old code', async () => {
    const { patient, relative, invite } = await createOpenInvite();
    await revokeGrant(patient, (await acceptInvite(relative, invite)).body).expect(204);

    const response = await acceptInvite(relative, invite);

    expect(response.body.code).toBe('invite_used');
  });

  it.each([
    { time: '2027-02-03T11:59:59Z', expected: { status: 200 } },
    { time: '2027-02-03T12:00:00Z', expected: { status: 422, body: { code: 'invite_expired' } } },
    {
      time: '2027-03-06T12:00:00Z',
      expected: { status: 422, body: { code: 'invalid_invite_code' } },
    },
  ])('returns $expected.status after the daily cleanup at $time', async ({ time, expected }) => {
    const { relative, invite } = await createOpenInvite();
    server.clock.setTime(time);
    await deleteExpiredInvites(server.createContext());

    expect(await acceptInvite(relative, invite)).toMatchObject(expected);
  });

  it.each([
    { code: 'invite_self_acceptance', getCaller: (owner) => owner },
    { code: 'profile_incomplete', getCaller: () => createUser(server) },
    { code: 'invite_requires_doctor', getCaller: () => createPatient(server) },
    {
      code: 'invite_requires_verification',
      getCaller: () => createDoctor(server, { verified: false }),
    },
  ])('refuses with $code and keeps the code valid', async ({ code, getCaller }) => {
    const { patient, invite } = await createOpenInvite({ grantee_role: 'doctor' });

    const refusal = await acceptInvite(await getCaller(patient), invite);
    const acceptance = await acceptInvite(await createDoctor(server), invite);

    expect(refusal).toMatchObject({ status: 422, body: { code } });
    expect(acceptance.status).toBe(200);
  });

  it('does not count a correct code against the limit', async () => {
    const { relative, invite } = await createOpenInvite();
    await Promise.all(range(10).map(() => acceptInvite(relative, invite).expect(200)));

    const response = await acceptInvite(relative, invite);

    expect(response.status).toBe(200);
  });

  it('allows an account ten wrong codes, also concurrent ones', async () => {
    const { relative, invite } = await createOpenInvite();

    const responses = await Promise.all(
      range(12).map(() => acceptInvite(relative, { code: '000000' })),
    );

    expect(countBy(responses, (response) => response.status)).toEqual({ 422: 10, 429: 2 });
    expect((await acceptInvite(relative, invite)).status).toBe(429);
  });
});

describe('cancelling an invite', () => {
  it('invalidates the code', async () => {
    const { patient, relative, invite } = await createOpenInvite();

    await patient.api.delete(`/invites/${invite.id}`).expect(204);

    expect((await acceptInvite(relative, invite)).body.code).toBe('invalid_invite_code');
  });

  it('reports that the invite has been accepted', async () => {
    const { patient, relative, invite } = await createOpenInvite();
    await acceptInvite(relative, invite);

    const response = await patient.api.delete(`/invites/${invite.id}`);

    expect(response.body.code).toBe('invite_used');
  });
});
