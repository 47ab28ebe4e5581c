CREATE EXTENSION IF NOT EXISTS postgis;
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- unaccent is only STABLE; naming its dictionary makes this wrapper safe to use in an index.
-- As an SQL function it would be planned again in every transaction.
CREATE FUNCTION normalize_search_text(text) RETURNS text
  LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE STRICT AS $$
BEGIN
  RETURN lower(public.unaccent('public.unaccent'::regdictionary, $1));
END $$;

CREATE TABLE users (
  id uuid PRIMARY KEY,
  email text NOT NULL UNIQUE,
  display_name text NOT NULL DEFAULT '' CHECK (char_length(display_name) <= 40),
  avatar_key uuid,
  language text NOT NULL CHECK (language IN ('nl', 'de', 'fr', 'en')),
  theme text NOT NULL DEFAULT 'system' CHECK (theme IN ('system', 'light', 'dark')),
  is_discoverable boolean NOT NULL DEFAULT false,
  muted_notification_categories text[] NOT NULL DEFAULT '{}',
  terms_accepted_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  deletion_requested_at timestamptz(3),
  should_delete_content boolean NOT NULL DEFAULT false
);
CREATE INDEX ON users (deletion_requested_at) WHERE deletion_requested_at IS NOT NULL;

-- What other users may see of an account. A LEFT JOIN yields null for a former member.
CREATE VIEW people AS
  SELECT id, display_name, is_discoverable,
    json_build_object(
      'id', id, 'displayName', display_name, 'avatarUrl', '/media/' || avatar_key
    ) AS person
  FROM users
  WHERE deletion_requested_at IS NULL;

CREATE TABLE one_time_codes (
  email text NOT NULL,
  purpose text NOT NULL CHECK (purpose IN ('sign_in', 'deletion')),
  code_hash text NOT NULL,
  language text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz(3) NOT NULL,
  PRIMARY KEY (email, purpose)
);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  previous_token_hash text UNIQUE,
  -- Null after a deletion request. The row stays until it expires, to tell its phone of the deletion.
  user_id uuid REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- Has no foreign key, because an access token can outlive the row of an erased user.
CREATE TABLE account_revocations (
  user_id uuid PRIMARY KEY,
  expires_at timestamptz(3) NOT NULL
);

-- rate-limiter-flexible prescribes these columns and their order.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE organiser_grants (
  email text PRIMARY KEY
);

CREATE TABLE blocks (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, blocked_user_id),
  CHECK (user_id <> blocked_user_id)
);
CREATE INDEX ON blocks (blocked_user_id);
