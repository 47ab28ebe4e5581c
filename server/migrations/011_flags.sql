CREATE TABLE flags (
  id uuid PRIMARY KEY,
  reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  target_type text NOT NULL CHECK (target_type IN ('contribution', 'comment', 'person')),
  target_id uuid NOT NULL,
  reason text NOT NULL,
  note varchar(500) NOT NULL,
  created_at timestamptz(3) NOT NULL,
  -- These three exist so that a flag is deleted with its target.
  contribution_id uuid REFERENCES contributions ON DELETE CASCADE
    GENERATED ALWAYS AS (CASE target_type WHEN 'contribution' THEN target_id END) STORED,
  comment_id uuid REFERENCES comments ON DELETE CASCADE
    GENERATED ALWAYS AS (CASE target_type WHEN 'comment' THEN target_id END) STORED,
  person_id uuid REFERENCES users ON DELETE CASCADE
    GENERATED ALWAYS AS (CASE target_type WHEN 'person' THEN target_id END) STORED
);
CREATE INDEX ON flags (reporter_id);
CREATE INDEX ON flags (contribution_id);
CREATE INDEX ON flags (comment_id);
CREATE INDEX ON flags (person_id);

-- The flags that a project's organisers have not resolved. A flag on a person can be open in
-- several projects.
CREATE TABLE open_flags (
  project_id uuid NOT NULL REFERENCES projects,
  flag_id uuid NOT NULL REFERENCES flags ON DELETE CASCADE,
  PRIMARY KEY (project_id, flag_id)
);
CREATE INDEX ON open_flags (flag_id);

-- Contributions, comments and members in one shape. A member counts as published.
CREATE VIEW moderation_subjects AS
  SELECT 'contribution' AS target_type, id AS target_id, project_id, author_id, status,
    id AS contribution_id, title AS contribution_title, description::text AS text,
    moderation_reason, created_at
  FROM contributions
  UNION ALL
  SELECT 'comment', comments.id, comments.project_id, comments.author_id, comments.status,
    contributions.id, contributions.title, comments.body::text,
    comments.moderation_reason, comments.created_at
  FROM comments JOIN contributions ON contributions.id = comments.contribution_id
  WHERE contributions.status <> 'deleted'
  UNION ALL
  SELECT 'person', user_id, project_id, user_id, 'published', NULL, NULL, NULL, NULL, joined_at
  FROM memberships JOIN people ON people.id = memberships.user_id;
