import { screen } from '@testing-library/react-native';

import {
  buildMember,
  buildMemberDetail,
  buildMemberPage,
  buildRosterClass,
} from '../../../test/builders/roster';
import {
  fillField,
  pressButton,
  pressControl,
  pressDialogButton,
  renderScreen,
  renderTab,
} from '../../../test/render';
import { server } from '../../../test/server';
import { setWindowSize, TABLET_WINDOW } from '../../../test/window';
import type { MemberDetail } from '../../services/api/schema';

const CLASSES = '/schools/{school_id}/classes';
const MEMBERS = '/schools/{school_id}/members';
const MEMBER = '/schools/{school_id}/members/{membership_id}';

const teacher = buildMember({
  id: 'teacher-1',
  displayName: 'Meera Iyer',
  role: 'teacher',
});

async function renderMember(overrides: Partial<MemberDetail>) {
  server.setResponse('get', MEMBER, buildMemberDetail(overrides));
  await renderScreen('schoolManager', 'RosterDetail', {
    kind: 'member',
    id: 'member-1',
  });
}

beforeEach(() => {
  server.setResponse('get', CLASSES, { items: [buildRosterClass()] });
  server.setResponse('get', MEMBERS, buildMemberPage([buildMember(), teacher]));
});

describe('lists', () => {
  it('guides the manager of an empty school to its first class', async () => {
    server.setResponse('get', CLASSES, { items: [] });
    server.setResponse('get', MEMBERS, buildMemberPage([]));
    await renderTab('schoolManager', 'Roster');

    await pressButton(/Create your classes/);

    expect(await screen.findByLabelText('Class code')).toBeOnTheScreen();
  });

  it('searches the members of every page', async () => {
    const lastMember = buildMember({
      id: 'member-2',
      displayName: 'Zoya Khan',
    });
    server.setResponse('get', MEMBERS, ({ query }) => ({
      ...buildMemberPage([query.offset === '0' ? buildMember() : lastMember]),
      totalCount: 1_001,
    }));
    await renderTab('schoolManager', 'Roster');
    await pressControl('tab', 'Students');

    await fillField('Search by name or class', 'zoya');

    expect(await screen.findByText('1 student')).toBeOnTheScreen();
    expect(screen.getByText('Zoya Khan')).toBeOnTheScreen();
  });

  it('opens a member beside the list on a tablet', async () => {
    setWindowSize(TABLET_WINDOW);
    server.setResponse('get', MEMBER, buildMemberDetail({ member: teacher }));
    await renderTab('schoolManager', 'Roster');
    await pressControl('tab', 'Teachers');

    await pressButton(/Meera Iyer/);

    expect(await screen.findByText('Has an account')).toBeOnTheScreen();
    expect(screen.getByLabelText('Search teachers')).toBeVisible();
  });
});

describe('member', () => {
  it('resends an expired invitation', async () => {
    server.setResponse('post', '/schools/{school_id}/invitations', {
      invitationCount: 1,
    });
    await renderMember({ hasUser: false });
    await screen.findByText('The invitation has expired');

    await pressButton('Resend invitation');

    expect(
      await screen.findByText('1 invitation is on its way'),
    ).toBeOnTheScreen();
  });

  it('offers no editing of a higher role', async () => {
    await renderMember({ isEditable: false });
    await screen.findByText('Has an account');

    expect(screen.queryByRole('button', { name: 'Edit person' })).toBeNull();
  });

  it('sends the chosen plan recipient with a removal', async () => {
    server.setResponse('delete', MEMBER, undefined);
    await renderMember({
      member: buildMember({ role: 'teacher' }),
      planCount: 3,
    });
    await pressButton('More actions for Anaya Rao');
    await pressButton('Remove from school');

    await pressButton('Transfer 3 lesson plans to: Nobody');
    await pressControl('radio', 'Meera Iyer');
    await pressDialogButton('Remove Anaya Rao?', 'Remove');

    await screen.findByText('Anaya Rao was removed');
    expect(server.listRequests('delete', MEMBER)[0].query).toEqual({
      planRecipientId: teacher.id,
    });
  });
});

describe('member form', () => {
  beforeEach(async () => {
    await renderScreen('schoolManager', 'MemberEditor', { role: 'student' });
    await fillField('Full name', 'Kabir Shah');
  });

  it('requires an address', async () => {
    await pressButton('Save');

    expect(
      await screen.findByText('Enter a valid e-mail address.'),
    ).toBeOnTheScreen();
  });

  it('adds a student without an address', async () => {
    server.setResponse('post', MEMBERS, ({ body }) => buildMember(body));

    await pressControl('switch', /No e-mail address/);
    await pressButton('Save');

    expect(
      await screen.findByText('Kabir Shah was added with a sign-in card'),
    ).toBeOnTheScreen();
  });

  it('does not offer a school manager the group manager role', () => {
    expect(screen.queryByRole('radio', { name: 'Group manager' })).toBeNull();
  });

  it('asks before discarding typed text', async () => {
    await pressButton('Back');

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });
});
