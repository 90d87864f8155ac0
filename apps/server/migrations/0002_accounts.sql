-- Up Migration

CREATE TABLE users (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  email text NOT NULL UNIQUE,
  is_operator boolean NOT NULL DEFAULT false
);

-- Keyed by the SHA-256 of the email, so that deleting the account does not end a suspension.
CREATE TABLE suspensions (
  email_hash bytea PRIMARY KEY
);

CREATE FUNCTION hash_email(email text) RETURNS bytea
  LANGUAGE sql STABLE AS $$ SELECT sha256(convert_to(email, 'UTF8')) $$;

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id bigint NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- A row also counts towards the rate limits, so it outlives its code.
CREATE TABLE sign_in_codes (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  email_hmac bytea NOT NULL,
  address_hmac bytea NOT NULL,
  code_hmac bytea NOT NULL,
  status text NOT NULL DEFAULT 'sending' CHECK (status IN ('sending', 'sent', 'failed', 'used')),
  attempt_count integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON sign_in_codes (email_hmac, created_at);
CREATE INDEX ON sign_in_codes (address_hmac, created_at);
