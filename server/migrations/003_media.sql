CREATE TABLE photos (
  key uuid PRIMARY KEY,
  uploader_id uuid REFERENCES users ON DELETE SET NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON photos (uploader_id);

-- owner_id is the id of the user, contribution or response that shows the photo.
CREATE TABLE photo_attachments (
  photo_key uuid NOT NULL REFERENCES photos,
  owner_type text NOT NULL CHECK (owner_type IN ('avatar', 'contribution', 'response')),
  owner_id uuid NOT NULL,
  PRIMARY KEY (photo_key, owner_type, owner_id)
);
CREATE INDEX ON photo_attachments (owner_id);
