-- The format of Date.toISOString, for a time inside JSON.
CREATE FUNCTION format_timestamp(timestamptz) RETURNS text
  LANGUAGE sql STABLE PARALLEL SAFE
  RETURN to_char($1 AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

-- The column (of a longitude) or row (of a latitude) in a grid of `resolution` cells per degree.
CREATE FUNCTION get_grid_index(degrees double precision, resolution integer) RETURNS integer
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN floor(degrees * resolution);

-- A feed cell is about 4 km wide and 7 km high in Central Europe.
CREATE FUNCTION get_feed_grid_index(degrees double precision) RETURNS integer
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN get_grid_index(degrees, 16);

CREATE TABLE contributions (
  id uuid PRIMARY KEY,
  project_id uuid NOT NULL REFERENCES projects,
  author_id uuid REFERENCES users ON DELETE SET NULL,
  type text NOT NULL CHECK (type IN ('idea', 'place', 'report', 'building')),
  theme text,
  title text NOT NULL CHECK (char_length(title) BETWEEN 3 AND 80),
  description varchar(2000) NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  address varchar(200),
  photo_keys uuid[] NOT NULL DEFAULT '{}',
  like_count integer NOT NULL DEFAULT 0,
  comment_count integer NOT NULL DEFAULT 0,
  status text NOT NULL DEFAULT 'published' CHECK (status IN ('published', 'hidden', 'deleted')),
  moderation_reason text,
  review_status text NOT NULL DEFAULT 'open',
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  deleted_at timestamptz(3),
  -- Unlike a PostGIS geometry, a built-in point allows index-only scans.
  location point GENERATED ALWAYS AS (point(lng, lat)) STORED,
  cell_x integer GENERATED ALWAYS AS (get_feed_grid_index(lng)) STORED,
  cell_y integer GENERATED ALWAYS AS (get_feed_grid_index(lat)) STORED
) WITH (fillfactor = 90);

-- The key columns after the sort key let a scan discard a row without reading it from the table.
CREATE INDEX contributions_by_project ON contributions
  (project_id, created_at, id, type, theme, review_status) INCLUDE (author_id)
  WHERE status = 'published';
CREATE INDEX contributions_by_project_likes ON contributions
  (project_id, like_count, created_at, id, type, theme, review_status)
  WHERE status = 'published';
CREATE INDEX contributions_by_cell ON contributions
  (cell_x, cell_y, created_at, id, type, lat, lng) INCLUDE (project_id, author_id)
  WHERE status = 'published';
CREATE INDEX contributions_by_likes ON contributions
  (like_count, created_at, id, lat, lng, type)
  WHERE status = 'published';
CREATE INDEX contributions_by_author ON contributions
  (author_id, created_at, id) INCLUDE (project_id, type, status);
CREATE INDEX ON contributions (project_id, created_at, id) WHERE status = 'hidden';
CREATE INDEX ON contributions (deleted_at) WHERE status = 'deleted';
CREATE INDEX ON projects (id) WHERE status = 'draft';

-- One spatial index for each type, so that a search for a rare type skips the others.
CREATE INDEX idea_pins ON contributions USING gist (location)
  INCLUDE (id, project_id, author_id, like_count, created_at)
  WHERE status = 'published' AND type = 'idea';
CREATE INDEX place_pins ON contributions USING gist (location)
  INCLUDE (id, project_id, author_id, like_count, created_at)
  WHERE status = 'published' AND type = 'place';
CREATE INDEX report_pins ON contributions USING gist (location)
  INCLUDE (id, project_id, author_id, like_count, created_at)
  WHERE status = 'published' AND type = 'report';
CREATE INDEX building_pins ON contributions USING gist (location)
  INCLUDE (id, project_id, author_id, like_count, created_at)
  WHERE status = 'published' AND type = 'building';

CREATE TABLE likes (
  contribution_id uuid NOT NULL REFERENCES contributions ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (contribution_id, user_id)
);
CREATE INDEX ON likes (user_id);

CREATE TABLE comments (
  id uuid PRIMARY KEY,
  contribution_id uuid NOT NULL REFERENCES contributions ON DELETE CASCADE,
  -- A copy of the contribution's, for the organiser's overview and list of hidden comments.
  project_id uuid NOT NULL,
  author_id uuid REFERENCES users ON DELETE SET NULL,
  body varchar(1000) NOT NULL,
  status text NOT NULL DEFAULT 'published' CHECK (status IN ('published', 'hidden', 'deleted')),
  moderation_reason text,
  created_at timestamptz(3) NOT NULL,
  deleted_at timestamptz(3)
);
CREATE INDEX ON comments (contribution_id, created_at, id);
CREATE INDEX ON comments (author_id);
CREATE INDEX ON comments (project_id, status, created_at, id);
CREATE INDEX ON comments (deleted_at) WHERE status = 'deleted';

CREATE TABLE reviews (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  contribution_id uuid NOT NULL REFERENCES contributions ON DELETE CASCADE,
  review_status text NOT NULL
    CHECK (review_status IN ('open', 'under_review', 'planned', 'completed', 'rejected')),
  reply varchar(1000) NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON reviews (contribution_id, id);

-- Triggers maintain everything below, so it stays right when a foreign key cascades.

CREATE FUNCTION update_like_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'INSERT' THEN
    UPDATE contributions SET like_count = like_count + 1 WHERE id = NEW.contribution_id;
  ELSE
    UPDATE contributions SET like_count = like_count - 1 WHERE id = OLD.contribution_id;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER update_like_count AFTER INSERT OR DELETE ON likes
  FOR EACH ROW EXECUTE FUNCTION update_like_count();

CREATE FUNCTION update_comment_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF OLD.status = 'published' THEN
    UPDATE contributions SET comment_count = comment_count - 1 WHERE id = OLD.contribution_id;
  END IF;
  IF NEW.status = 'published' THEN
    UPDATE contributions SET comment_count = comment_count + 1 WHERE id = NEW.contribution_id;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER update_comment_count AFTER INSERT OR DELETE OR UPDATE OF status ON comments
  FOR EACH ROW EXECUTE FUNCTION update_comment_count();

-- The next three tables cover published contributions only.

CREATE TABLE contribution_counts (
  project_id uuid NOT NULL,
  type text NOT NULL,
  -- Empty for a contribution without a theme.
  theme text NOT NULL,
  review_status text NOT NULL,
  count integer NOT NULL,
  PRIMARY KEY (project_id, type, theme, review_status)
) WITH (fillfactor = 70);

-- The sums give the mean position of a cluster.
CREATE TABLE map_cells (
  resolution integer NOT NULL,
  x integer NOT NULL,
  y integer NOT NULL,
  count integer NOT NULL,
  lat_sum double precision NOT NULL,
  lng_sum double precision NOT NULL,
  project_id uuid NOT NULL,
  type text NOT NULL,
  PRIMARY KEY (resolution, x, y, type, project_id)
) WITH (fillfactor = 80);

CREATE VIEW map_resolutions (resolution) AS VALUES (256), (64), (16);

CREATE TABLE contribution_search_texts (
  id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  search_text text NOT NULL,
  PRIMARY KEY (created_at, id)
);
CREATE INDEX ON contribution_search_texts USING gin (search_text gin_trgm_ops)
  WITH (gin_pending_list_limit = 1024);

-- Adds `item` to the counts when `delta` is 1, and subtracts it when `delta` is -1.
CREATE FUNCTION count_contribution(item contributions, delta integer) RETURNS void
  LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO map_cells AS cells (resolution, x, y, type, project_id, count, lat_sum, lng_sum)
  SELECT resolution, get_grid_index(item.lng, resolution), get_grid_index(item.lat, resolution),
    item.type, item.project_id, delta, delta * item.lat, delta * item.lng
  FROM map_resolutions
  ON CONFLICT (resolution, x, y, type, project_id) DO UPDATE SET
    count = cells.count + excluded.count,
    lat_sum = cells.lat_sum + excluded.lat_sum,
    lng_sum = cells.lng_sum + excluded.lng_sum;

  INSERT INTO contribution_counts AS counts (project_id, type, theme, review_status, count)
  VALUES (item.project_id, item.type, coalesce(item.theme, ''), item.review_status, delta)
  ON CONFLICT (project_id, type, theme, review_status) DO UPDATE SET
    count = counts.count + excluded.count;
END $$;

CREATE FUNCTION update_contribution_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- An insert locks its counts in a fixed order. An update locks two sets of counts, which could
  -- deadlock, so it waits for exclusive use of the project's.
  IF TG_OP = 'INSERT' THEN
    PERFORM pg_advisory_xact_lock_shared(uuid_hash(NEW.project_id));
  ELSIF 'published' IN (OLD.status, NEW.status) THEN
    PERFORM pg_advisory_xact_lock(uuid_hash(OLD.project_id));
  END IF;

  IF OLD.status = 'published' THEN
    PERFORM count_contribution(OLD, -1);
  END IF;
  IF NEW.status = 'published' THEN
    PERFORM count_contribution(NEW, 1);
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER update_counts
  AFTER INSERT OR DELETE OR UPDATE OF status, theme, review_status, lat, lng ON contributions
  FOR EACH ROW EXECUTE FUNCTION update_contribution_counts();

-- The leading space lets a pattern match the start of the first word like that of any other.
CREATE FUNCTION build_search_text(item contributions) RETURNS text
  LANGUAGE sql STABLE PARALLEL SAFE
  RETURN normalize_search_text(concat_ws(' ', '', item.title, item.description, item.address));

CREATE FUNCTION replace_search_text() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF OLD.status = 'published' THEN
    DELETE FROM contribution_search_texts WHERE created_at = OLD.created_at AND id = OLD.id;
  END IF;
  IF NEW.status = 'published' THEN
    INSERT INTO contribution_search_texts VALUES (NEW.id, NEW.created_at, build_search_text(NEW));
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER replace_search_text
  AFTER INSERT OR DELETE OR UPDATE OF status, title, description, address, created_at
  ON contributions
  FOR EACH ROW EXECUTE FUNCTION replace_search_text();
