import { screen } from '@testing-library/react-native';

import { buildClass } from '../../../test/builders/classes';
import { renderScreen } from '../../../test/render';
import { server } from '../../../test/server';

it.each([
  [33.3, '33%'],
  [null, '–'],
])(
  "shows a student's completion of %s as %s",
  async (completionPercent, expectedText) => {
    server.setResponse('get', '/classes/{class_id}/completion', {
      schoolClass: buildClass(),
      completionPercent,
      assignments: [],
      students: [
        {
          student: { id: 'student-1', displayName: 'Anaya Rao' },
          completionPercent,
        },
      ],
    });

    await renderScreen('teacher', 'ClassDetail', { classId: 'class-1' });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

it('says "Not allowed" for the class of another teacher', async () => {
  server.setError('get', '/classes/{class_id}/completion', 403, 'forbidden');

  await renderScreen('teacher', 'ClassDetail', { classId: 'class-1' });

  expect(await screen.findByText('Not allowed')).toBeOnTheScreen();
});

it('omits Before class until a plan is assigned', async () => {
  server.setResponse('get', '/classes/{class_id}/completion', {
    schoolClass: buildClass(),
    completionPercent: null,
    assignments: [],
    students: [],
  });

  await renderScreen('teacher', 'ClassDetail', { classId: 'class-1' });

  await screen.findByText('Nothing assigned yet');
  expect(screen.queryByText('Before class')).toBeNull();
});
