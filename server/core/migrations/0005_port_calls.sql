CREATE TABLE port_calls (
  vessel_key integer NOT NULL,
  arrived_at timestamptz NOT NULL,
  departed_at timestamptz,
  -- After a gap in reports, the last time at which it had not yet happened.
  arrived_not_before timestamptz,
  departed_not_before timestamptz,
  -- The calls of one visit share this time.
  visit_at timestamptz NOT NULL,
  first_seen boolean NOT NULL,
  area text NOT NULL CHECK (area IN ('berth', 'anchorage')),
  locode text COLLATE "C" NOT NULL,
  terminal text COLLATE "C",
  PRIMARY KEY (vessel_key, arrived_at)
);
CREATE INDEX ON port_calls (locode, departed_at);

-- Where ships lay still and reported "moored" or "at anchor". Port areas are learned from it.
CREATE TABLE vessel_stops (
  vessel_key integer NOT NULL,
  at timestamptz NOT NULL,
  lat real NOT NULL,
  lon real NOT NULL,
  area text NOT NULL CHECK (area IN ('berth', 'anchorage')),
  stored_on date NOT NULL DEFAULT current_date,
  PRIMARY KEY (vessel_key, at)
);
