import { screen, waitFor } from '@testing-library/react-native';

import {
  buildAssignment,
  buildStudentAssignment,
} from '../../../test/builders/assignments';
import { buildClass } from '../../../test/builders/classes';
import { buildPage } from '../../../test/builders/pages';
import { buildActivity } from '../../../test/builders/plans';
import {
  fillField,
  pressButton,
  pressControl,
  renderTab,
  setOnline,
} from '../../../test/render';
import { server } from '../../../test/server';
import type { ReviseItem } from '../../services/api/schema';

const maths = buildClass();
const science = buildClass({
  id: 'class-2',
  subject: 'Science',
  name: 'Science 8A',
});

function buildItem(
  title: string,
  schoolClass = maths,
  activities = [buildActivity()],
): ReviseItem {
  return {
    id: title,
    occurredAt: '2020-01-05T18:30:00Z',
    schoolClass,
    content: {
      kind: 'assignment',
      assignment: buildAssignment({ title }),
      activities,
    },
  };
}

async function renderRevise(items: ReviseItem[], classes = [maths, science]) {
  server.setResponse('get', '/revise/classes', { items: classes });
  server.setResponse('get', '/revise', ({ query }) =>
    buildPage(
      items.filter(item => JSON.stringify(item).includes(query.search ?? '')),
    ),
  );
  await renderTab('student', 'Revise');
}

async function enterSearch(text: string) {
  await pressControl('switch', 'Search');
  await fillField('Search by title', text);
}

it("groups items under their date in the school's time zone", async () => {
  await renderRevise([buildItem('Fractions'), buildItem('Cells', science)]);

  expect(
    await screen.findByRole('heading', { name: '6 January 2020' }),
  ).toBeOnTheScreen();
});

it("labels the filter of a class without a subject with the class's name", async () => {
  await renderRevise([], [buildClass({ name: '8B', subject: '', term: '' })]);

  expect(await screen.findByRole('tab', { name: '8B' })).toBeOnTheScreen();
});

it('opens an activity', async () => {
  server.setResponse(
    'get',
    '/assignments/{assignment_id}',
    buildStudentAssignment(),
  );
  await renderRevise([buildItem('Fractions')]);

  await pressButton(/Halves and quarters/);

  expect(
    await screen.findByText('Two quarters make a half.'),
  ).toBeOnTheScreen();
});

it('filters the loaded items by class while offline', async () => {
  await renderRevise([buildItem('Fractions'), buildItem('Cells', science)]);
  await screen.findByText('Fractions');
  server.reset();
  await setOnline(false);

  await pressControl('tab', 'Science');

  await waitFor(() => expect(screen.queryByText('Fractions')).toBeNull());
  expect(screen.getByText('Cells')).toBeOnTheScreen();
});

it('names the term when two classes share a subject', async () => {
  await renderRevise(
    [],
    [maths, buildClass({ id: 'class-3', term: 'Term 1' })],
  );

  expect(
    await screen.findByRole('tab', { name: 'Maths 8A · Term 1' }),
  ).toBeOnTheScreen();
});

it('says when a search finds nothing', async () => {
  await renderRevise([buildItem('Fractions')]);

  await enterSearch('volcano');

  expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
});

describe('an assignment with many activities', () => {
  beforeEach(async () => {
    const activities = ['First', 'Second', 'Third', 'Fourth'].map(title =>
      buildActivity({ id: title, title }),
    );
    await renderRevise([buildItem('Fractions', maths, activities)]);
    await screen.findByText('First');
  });

  it('hides the later ones', () => {
    expect(screen.queryByText('Fourth')).toBeNull();
  });

  it('expands on request', async () => {
    await pressButton('Show 2 more');

    expect(screen.getByText('Fourth')).toBeOnTheScreen();
  });

  it('expands in search results', async () => {
    await enterSearch('Fourth');

    expect(await screen.findByText('Fourth')).toBeOnTheScreen();
  });
});
