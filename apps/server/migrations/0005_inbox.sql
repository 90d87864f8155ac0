-- Up Migration

CREATE TABLE inbox_items (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  kind text NOT NULL CHECK (kind IN ('notification', 'coupon', 'release')),
  title_es text NOT NULL,
  body_es text NOT NULL,
  title_en text,
  body_en text,
  code text,
  created_at timestamptz NOT NULL,
  expires_at timestamptz
);
