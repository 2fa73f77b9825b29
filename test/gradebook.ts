import { buildGradebook, buildReview } from './builders/assessments';
import { renderScreen } from './render';
import { server } from './server';

export const GRADEBOOK_ROUTE = '/classes/{class_id}/gradebook';
export const REVIEW_ROUTE = '/submissions/{submission_id}/review';

/** Opens `gradebook`, in which every submission has the answers of `review`. */
export function openGradebook(
  gradebook = buildGradebook([{}, {}]),
  review = buildReview(),
) {
  function findReview({ path }: { path: string }) {
    const { student, cells } = gradebook.rows.find(row =>
      path.includes(`/${row.cells[0].submissionId}/`),
    );
    return {
      ...review,
      id: cells[0].submissionId,
      studentId: student.id,
      student,
    };
  }

  server.setResponse('get', GRADEBOOK_ROUTE, gradebook);
  server.setResponse('get', REVIEW_ROUTE, findReview);
  server.setResponse('put', REVIEW_ROUTE, findReview);
  return renderScreen('teacher', 'Gradebook', {
    classId: gradebook.schoolClass.id,
  });
}
