import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';
import { advanceTime, chooseOption, openTab, pressButton } from '../../../test/actions';
import { buildNotification } from '../../../test/factories/notifications';
import { buildGrant, buildInvite } from '../../../test/factories/sharing';
import { renderWithNotifications } from '../../../test/notificationActions';
import { extractInviteCode } from '../../utils/inviteCode';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const CODE_LABEL = 'Invite code K 7 M 4 Q X';

async function renderSharing(options = {}) {
  const app = await renderWithNotifications(options);
  await openTab('Health');
  await pressButton('Sharing');
  return app;
}

describe('an invite', () => {
  it('is created with the chosen role and scope', async () => {
    await renderSharing();

    await pressButton('Invite');
    await chooseOption('Doctor');
    await chooseOption('Glucose');
    await pressButton('Create invite code');
    await advanceTime(500);

    expect(screen.getByLabelText(CODE_LABEL)).toBeVisible();
    expect(screen.getByText('For a doctor · glucose only')).toBeVisible();
    expect(screen.getByText('Works once. Expires Wed, Feb 3, 10:10 AM.')).toBeVisible();
  });

  it('is created once when its button is pressed repeatedly', async () => {
    const { api } = await renderSharing();
    await pressButton('Invite');

    fireEvent.press(screen.getByRole('button', { name: 'Create invite code' }));
    await pressButton('Create invite code');
    await pressButton('Create invite code');
    await advanceTime(500);

    expect(api.getRequests('POST /invites')).toHaveLength(1);
    expect(screen.getByLabelText(CODE_LABEL)).toBeVisible();
  });

  it('lists its default scope first', async () => {
    await renderSharing();

    await pressButton('Invite');

    const [firstScope] = screen.getAllByRole('radio', {
      name: /^(All readings|Glucose|Blood pressure)/,
    });
    expect(firstScope).toBeChecked();
  });

  it('is copied as the code alone', async () => {
    await renderSharing({ invites: [buildInvite()] });

    await pressButton('Copy');

    expect(setStringAsync).toHaveBeenCalledWith('K7M4QX');
  });

  it('is sent as a message that the recipient can paste', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await renderSharing({ invites: [buildInvite({ code: 'KWMHQX' })] });

    await pressButton('Send code');

    expect(extractInviteCode(share.mock.calls[0][0].message)).toBe('KWMHQX');
  });

  it('is cancelled without affecting the others', async () => {
    const invites = [buildInvite(), buildInvite({ id: 'invite-2', code: 'B2C3D4' })];
    await renderSharing({ invites });

    await pressButton(/Open invite B2C3D4/);
    await pressButton('Cancel invite');
    await pressButton('Cancel invite');

    expect(invites).toMatchObject([{ code: 'K7M4QX' }]);
    expect(screen.getByLabelText(CODE_LABEL)).toBeVisible();
  });

  it('disappears when it expires', async () => {
    await renderSharing({ invites: [buildInvite({ expires_at: '2027-02-01T15:11:00.000Z' })] });

    await advanceTime(60_000);

    expect(screen.getByText('Only you can see your readings')).toBeVisible();
  });

  it('turns into a grant when it is accepted', async () => {
    const invites = [buildInvite()];
    const grants = [];
    const { deliverByPoll } = await renderSharing({ invites, grants });

    invites.pop();
    grants.push(buildGrant());
    await deliverByPoll(buildNotification({ type: 'invite_accepted', grant: grants[0] }));

    expect(screen.queryByLabelText(CODE_LABEL)).toBeNull();
    expect(screen.getByText('Hasn’t looked yet')).toBeVisible();
  });
});

describe('a grant', () => {
  it('shows when it was last viewed', async () => {
    await renderSharing({ grants: [buildGrant({ last_viewed_at: '2027-01-27T12:00:00.000Z' })] });

    expect(screen.getByText('Last viewed 5 days ago')).toBeVisible();
  });

  it('changes its scope', async () => {
    await renderSharing({ grants: [buildGrant()] });

    await pressButton('Change what Elena Ortiz can see');
    await chooseOption('Blood pressure');
    await pressButton('Save');

    expect(screen.getByText('Relative · blood pressure only')).toBeVisible();
  });

  it('is revoked after a confirmation', async () => {
    await renderSharing({ grants: [buildGrant()] });

    await pressButton('Revoke access for Elena Ortiz');
    await pressButton('Stop sharing');

    expect(screen.getByText('Only you can see your readings')).toBeVisible();
  });

  it('stays listed when the revocation fails', async () => {
    const { api } = await renderSharing({ grants: [buildGrant()] });
    api.failure = 'offline';

    await pressButton('Revoke access for Elena Ortiz');
    await pressButton('Stop sharing');

    expect(
      screen.getByText('You’re offline. Check your connection and try again.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Elena Ortiz')).toBeVisible();
  });
});
