import { screen } from '@testing-library/react-native';

import {
  buildCountedPage,
  buildMember,
  buildMemberDetail,
  buildRosterClass,
} from '../../../test/builders/roster';
import {
  fillField,
  pressButton,
  pressControl,
  pressDialogButton,
  renderScreen,
} from '../../../test/render';
import { server } from '../../../test/server';
import type { MemberDetail, RosterClass } from '../../services/api/schema';

const CLASS = '/schools/{school_id}/classes/{class_id}';
const MEMBERS = '/schools/{school_id}/members';
const MEMBER = '/schools/{school_id}/members/{membership_id}';

const teacher = buildMember({
  id: 'teacher-1',
  displayName: 'Meera Iyer',
  role: 'teacher',
});
const activeClass = buildRosterClass();
const archivedClass = buildRosterClass({ archivedAt: '2027-01-08T10:00:00Z' });

function setClass(schoolClass: RosterClass) {
  server.setResponse('get', CLASS, { schoolClass, timetable: [], members: [] });
  return schoolClass;
}

async function renderClass(schoolClass: RosterClass) {
  setClass(schoolClass);
  await renderScreen('schoolManager', 'RosterDetail', {
    kind: 'class',
    id: schoolClass.id,
  });
}

async function renderMember(overrides: Partial<MemberDetail>) {
  server.setResponse('get', MEMBER, buildMemberDetail(overrides));
  await renderScreen('schoolManager', 'RosterDetail', {
    kind: 'member',
    id: 'member-1',
  });
}

describe('class', () => {
  it('offers Restore after a confirmed archiving', async () => {
    server.setResponse('post', `${CLASS}/archive`, () =>
      setClass(archivedClass),
    );
    await renderClass(activeClass);
    await pressButton('More actions for Maths 8A');
    await pressButton('Archive');

    await pressDialogButton('Archive Maths 8A?', 'Archive');

    expect(
      await screen.findByRole('button', { name: 'Restore class' }),
    ).toBeOnTheScreen();
  });

  it('offers editing after a restore', async () => {
    server.setResponse('post', `${CLASS}/restore`, () => setClass(activeClass));
    await renderClass(archivedClass);

    await pressButton('Restore class');

    expect(
      await screen.findByRole('button', { name: 'Edit class' }),
    ).toBeOnTheScreen();
  });

  it('says how to restore a class whose code is in use', async () => {
    server.setError('post', `${CLASS}/restore`, 409, 'class_code_taken');
    await renderClass(archivedClass);

    await pressButton('Restore class');

    expect(await screen.findByText(/Change its code/)).toBeOnTheScreen();
  });
});

describe('class copy', () => {
  beforeEach(async () => {
    await renderClass(activeClass);
    await pressButton('More actions for Maths 8A');
    await pressButton('Copy to next term');
    await fillField('Next term', 'Term 3');
  });

  it('opens the new class', async () => {
    server.setResponse('post', `${CLASS}/copy`, ({ body }) =>
      setClass(buildRosterClass({ id: 'class-2', ...body })),
    );

    await pressButton('Copy class');

    expect(await screen.findByText('Grade 8 · Term 3')).toBeOnTheScreen();
  });

  it('asks before discarding typed text', async () => {
    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('member', () => {
  it('loads on Retry after a failure', async () => {
    await renderScreen('schoolManager', 'RosterDetail', {
      kind: 'member',
      id: 'member-1',
    });
    await screen.findByText("That didn't load");
    server.setResponse('get', MEMBER, buildMemberDetail());

    await pressButton('Retry');

    expect(await screen.findByText('Anaya Rao')).toBeOnTheScreen();
  });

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
    server.setResponse('get', MEMBERS, buildCountedPage([teacher]));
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
