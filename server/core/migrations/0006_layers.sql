-- What the operator has loaded. A row for a built-in layer replaces it.
CREATE TABLE layers (
  kind text PRIMARY KEY,
  revision uuid NOT NULL DEFAULT gen_random_uuid(),
  source text NOT NULL,
  edition text,
  -- The date of the data itself.
  updated_at timestamptz NOT NULL,
  zones json NOT NULL,
  grid json
);

-- The last reading of each kind in DAILY_SOURCES.
CREATE TABLE source_readings (
  kind text PRIMARY KEY,
  -- Addresses may hold keys, so only their digest is kept.
  address_digest text NOT NULL,
  tried_at timestamptz NOT NULL,
  succeeded_at timestamptz,
  failure text
);
