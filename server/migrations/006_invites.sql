CREATE TABLE invites (
  code text PRIMARY KEY CHECK (char_length(code) = 8),
  project_id uuid NOT NULL REFERENCES projects,
  created_by uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON invites (project_id, expires_at, code);
CREATE INDEX ON invites (created_by, project_id);
