-- Returns the LIKE pattern that finds a text anywhere in a normalized text.
CREATE FUNCTION build_search_pattern(text) RETURNS text
  LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
  RETURN '%' || regexp_replace(normalize_search_text($1), '[\\%_]', '\\\&', 'g') || '%';

-- Returns the most detailed form of a zone that has at most 200 vertices.
CREATE FUNCTION simplify_zone(zone geometry) RETURNS geometry
  LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
  RETURN CASE WHEN ST_NPoints(zone) <= 200 THEN zone ELSE coalesce(
    (
      SELECT candidate
      FROM generate_series(0, 16) WITH ORDINALITY AS steps (exponent, step),
        ST_Simplify(zone, 0.00001 * 2 ^ exponent) AS candidate
      WHERE ST_NPoints(candidate) BETWEEN 4 AND 200
      ORDER BY step LIMIT 1
    ),
    ST_Envelope(zone)
  ) END;

CREATE TABLE projects (
  id uuid PRIMARY KEY,
  title text NOT NULL CHECK (char_length(title) BETWEEN 3 AND 80),
  description text NOT NULL CHECK (char_length(description) <= 2000),
  zone geometry(Geometry, 4326) NOT NULL CHECK (GeometryType(zone) IN ('POLYGON', 'MULTIPOLYGON')),
  zone_version integer NOT NULL DEFAULT 1,
  zone_vertex_count integer GENERATED ALWAYS AS (ST_NPoints(zone)) STORED,
  simplified_zone geometry(Geometry, 4326) GENERATED ALWAYS AS (simplify_zone(zone)) STORED,
  is_professional boolean NOT NULL,
  status text NOT NULL CHECK (status IN ('draft', 'active', 'closed')),
  member_count integer NOT NULL DEFAULT 0,
  created_by uuid REFERENCES users ON DELETE SET NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON projects USING gist (zone);
CREATE INDEX ON projects USING gist ((zone::geography));
CREATE INDEX ON projects USING gist ((simplified_zone::geography));
CREATE INDEX ON projects USING gin (normalize_search_text(title) gin_trgm_ops);
CREATE INDEX ON projects (created_at, id);

CREATE TABLE memberships (
  project_id uuid NOT NULL REFERENCES projects,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('member', 'surveyor', 'organiser')),
  joined_at timestamptz(3) NOT NULL,
  PRIMARY KEY (project_id, user_id)
);
CREATE INDEX ON memberships (user_id);
CREATE INDEX ON memberships (project_id, joined_at, user_id);
CREATE INDEX ON memberships (project_id, role);

CREATE FUNCTION update_member_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE projects
  SET member_count = member_count + CASE TG_OP WHEN 'INSERT' THEN row_count ELSE -row_count END
  FROM (SELECT project_id, count(*) AS row_count FROM changed_rows GROUP BY project_id) AS changes
  WHERE projects.id = changes.project_id;
  RETURN NULL;
END $$;

CREATE TRIGGER count_inserted_members AFTER INSERT ON memberships
  REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION update_member_counts();
CREATE TRIGGER count_deleted_members AFTER DELETE ON memberships
  REFERENCING OLD TABLE AS changed_rows EXECUTE FUNCTION update_member_counts();

CREATE TABLE bans (
  project_id uuid NOT NULL REFERENCES projects,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (project_id, user_id)
);
CREATE INDEX ON bans (user_id);

-- The search in a member list.
CREATE INDEX ON users USING gin (normalize_search_text(display_name) gin_trgm_ops);

-- The order of "People nearby".
CREATE INDEX ON users (normalize_search_text(display_name), id) WHERE is_discoverable;
