import type { Media, StudentAssignment } from '../api/schema';

/** Lists each file of the assignment's activities once. */
export function listAssignmentMedia({
  activities,
}: StudentAssignment): Media[] {
  const mediaFiles = activities.flatMap(
    ({ media, snapshot }) => media ?? snapshot?.image ?? [],
  );
  return [...new Map(mediaFiles.map(media => [media.id, media])).values()];
}

export function calculateDownloadSize(assignment: StudentAssignment): number {
  return listAssignmentMedia(assignment).reduce(
    (sum, { sizeBytes }) => sum + sizeBytes,
    JSON.stringify(assignment).length,
  );
}
