CREATE TABLE addresses (
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  label varchar(200) NOT NULL,
  location geography(Point) GENERATED ALWAYS AS (ST_Point(lng, lat)::geography) STORED,
  PRIMARY KEY (lat, lng, label)
);
CREATE INDEX ON addresses USING gist (location);
