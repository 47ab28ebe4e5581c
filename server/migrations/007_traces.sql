-- There is no upload time: its gap to ended_at would show how long the trip went on in a zone.
CREATE TABLE traces (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  mode text NOT NULL CHECK (mode IN ('walk', 'cycle')),
  started_at timestamptz(3) NOT NULL,
  ended_at timestamptz(3) NOT NULL,
  distance_m bigint NOT NULL,
  trip_answer json,
  outline json NOT NULL,
  segments json NOT NULL
);

CREATE INDEX ON traces (user_id, started_at, id) INCLUDE (distance_m);

-- One row for each grid cell that holds a point of a trace. Patterns are read from here alone.
CREATE TABLE pattern_cells (
  trace_id uuid NOT NULL REFERENCES traces ON DELETE CASCADE,
  user_id uuid NOT NULL,
  center point NOT NULL,
  mode text NOT NULL,
  purpose text,
  feeling smallint
);

CREATE INDEX ON pattern_cells (trace_id);
CREATE INDEX ON pattern_cells USING gist (center) INCLUDE (user_id, mode, purpose, feeling);
