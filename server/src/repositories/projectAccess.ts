/**
 * Returns the SQL expression for a user's `ProjectAccess` as JSON. The query must have `projects`
 * in scope; `userIdParameter` is the placeholder of the user's id.
 */
export function selectProjectAccess(userIdParameter: `$${number}`): string {
  return `json_build_object(
    'status', projects.status,
    'role', (
      SELECT role FROM memberships WHERE project_id = projects.id AND user_id = ${userIdParameter}
    ),
    'isBanned', EXISTS (
      SELECT FROM bans WHERE project_id = projects.id AND user_id = ${userIdParameter}
    )
  )`;
}
