CREATE TABLE projects (
  id uuid PRIMARY KEY,
  title text NOT NULL CHECK (char_length(title) BETWEEN 3 AND 80),
  description text NOT NULL CHECK (char_length(description) <= 2000),
  zone geometry(Geometry, 4326) NOT NULL CHECK (GeometryType(zone) IN ('POLYGON', 'MULTIPOLYGON')),
  is_professional boolean NOT NULL,
  status text NOT NULL CHECK (status IN ('draft', 'active', 'closed')),
  created_by uuid REFERENCES users ON DELETE SET NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON projects USING gist (zone);
CREATE INDEX ON projects USING gist ((zone::geography));

CREATE TABLE memberships (
  project_id uuid NOT NULL REFERENCES projects,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('member', 'surveyor', 'organiser')),
  joined_at timestamptz(3) NOT NULL,
  PRIMARY KEY (project_id, user_id)
);
CREATE INDEX ON memberships (user_id);

CREATE TABLE bans (
  project_id uuid NOT NULL REFERENCES projects,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (project_id, user_id)
);
CREATE INDEX ON bans (user_id);
