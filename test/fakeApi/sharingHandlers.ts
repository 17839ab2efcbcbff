import { buildGrant, buildInvite } from '../factories/sharing';
import { createPage, FakeApiError } from './FakeApi';

function removeItem(items, isMatch) {
  items.splice(0, items.length, ...items.filter((item) => !isMatch(item)));
}

/** The arrays change in place, so a test can assert on them, or revoke access by removing an item. */
export function createSharingHandlers({ invites = [], grants = [], sharedPatients = [] }) {
  return {
    'GET /invites': () => createPage(invites),
    'POST /invites': ({ body }) => {
      invites.unshift(buildInvite({ id: `invite-${invites.length + 1}`, ...body }));
      return invites[0];
    },
    'DELETE /invites/:id': ({ params }) => removeItem(invites, ({ id }) => id === params.id),
    'POST /invites/accept': () =>
      buildGrant({ owner_id: 'patient-2', owner_name: 'George Tanaka' }),
    'GET /grants': () => createPage(grants),
    'PATCH /grants/:id': ({ params, body }) => {
      const grant = grants.find(({ id }) => id === params.id);
      return Object.assign(grant, body);
    },
    'DELETE /grants/:id': ({ params }) => {
      removeItem(grants, ({ id }) => id === params.id);
      removeItem(sharedPatients, ({ grant_id }) => grant_id === params.id);
    },
    'GET /shared-patients': ({ query }) => {
      const items = sharedPatients.filter(({ name }) => name.includes(query.q ?? ''));
      return { ...createPage(items), total_count: items.length };
    },
    'GET /shared-patients/:id': ({ params }) => {
      const patient = sharedPatients.find(({ id }) => id === params.id);
      if (patient === undefined) {
        throw new FakeApiError(403, 'forbidden');
      }
      return patient;
    },
  };
}
