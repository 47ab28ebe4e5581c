-- Likes and comments have no rows here. The inbox reads them from their own tables, which keeps
-- those two writes cheap however many people follow a discussion.
CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL,
  -- A contribution, event, challenge or questionnaire. A row without its subject is not listed.
  subject_id uuid NOT NULL,
  body text,
  review_status text,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON notifications (user_id, created_at, id);
CREATE INDEX ON notifications (subject_id);

CREATE TABLE notification_read_markers (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  read_until timestamptz(3) NOT NULL
);

CREATE INDEX ON likes (contribution_id, created_at);
