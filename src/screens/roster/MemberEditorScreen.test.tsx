import { screen } from '@testing-library/react-native';

import {
  buildMember,
  buildMemberDetail,
  buildRosterClass,
} from '../../../test/builders/roster';
import {
  fillField,
  pressButton,
  pressControl,
  renderScreen,
} from '../../../test/render';
import { server } from '../../../test/server';

const MEMBERS = '/schools/{school_id}/members';
const MEMBER = '/schools/{school_id}/members/{membership_id}';

describe('new member', () => {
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

it('sends the classes that an existing member leaves', async () => {
  const schoolClass = buildRosterClass();
  server.setResponse(
    'get',
    MEMBER,
    buildMemberDetail({ classes: [schoolClass] }),
  );
  server.setResponse('put', MEMBER, buildMember());
  await renderScreen('schoolManager', 'MemberEditor', {
    membershipId: 'member-1',
  });

  await pressButton('Remove Maths 8A');
  await pressButton('Save');

  await screen.findByText('Changes saved');
  expect(server.listRequests('put', MEMBER)[0].body.classes).toEqual({
    added: [],
    removed: [schoolClass.id],
  });
});
