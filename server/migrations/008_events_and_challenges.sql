CREATE TABLE events (
  id uuid PRIMARY KEY,
  project_id uuid NOT NULL REFERENCES projects,
  title text NOT NULL CHECK (char_length(title) BETWEEN 3 AND 80),
  description varchar(2000) NOT NULL,
  place_name varchar(120) NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  starts_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3) NOT NULL CHECK (ends_at > starts_at),
  is_cancelled boolean NOT NULL DEFAULT false,
  revision integer NOT NULL DEFAULT 0,
  created_by uuid REFERENCES users ON DELETE SET NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON events (created_at, id);
CREATE INDEX ON events (project_id, ends_at);
CREATE INDEX ON events (lat, lng, ends_at);

CREATE TABLE rsvps (
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  answer text NOT NULL CHECK (answer IN ('going', 'maybe', 'no')),
  updated_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, event_id)
);
CREATE INDEX ON rsvps (event_id, answer, updated_at, user_id);

-- The people who are listed by name and counted.
CREATE VIEW attendees AS
  SELECT rsvps.*, people.person
  FROM rsvps JOIN people ON people.id = rsvps.user_id
  WHERE rsvps.answer <> 'no';

CREATE TABLE challenges (
  id uuid PRIMARY KEY,
  project_id uuid NOT NULL REFERENCES projects,
  title text NOT NULL CHECK (char_length(title) BETWEEN 3 AND 80),
  metric text NOT NULL CHECK (metric IN ('contributions', 'places', 'trace_km')),
  target integer NOT NULL CHECK (target > 0),
  starts_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3) NOT NULL CHECK (ends_at > starts_at),
  created_by uuid REFERENCES users ON DELETE SET NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON challenges (created_at, id);
CREATE INDEX ON challenges (project_id, ends_at, id);

CREATE TABLE challenge_participations (
  challenge_id uuid NOT NULL REFERENCES challenges ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  joined_at timestamptz(3) NOT NULL,
  PRIMARY KEY (challenge_id, user_id)
);
CREATE INDEX ON challenge_participations (user_id);

-- A participation counts while its user is a member of the project.
CREATE VIEW challenge_participants AS
  SELECT challenge_id, user_id
  FROM challenge_participations
    JOIN challenges ON challenges.id = challenge_id
  -- A subquery looks up each participant, where a join can read all members of the project.
  WHERE (
    SELECT true FROM memberships
    WHERE project_id = challenges.project_id AND user_id = challenge_participations.user_id
  );
