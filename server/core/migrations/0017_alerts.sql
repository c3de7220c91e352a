CREATE TABLE alert_rules (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  position bigint GENERATED ALWAYS AS IDENTITY,
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  owner_id uuid NOT NULL,
  vessel_id text,
  list_id uuid REFERENCES lists ON DELETE CASCADE,
  trigger text NOT NULL,
  target_type text NOT NULL,
  -- A locode, "any", a region's id or a GeoJSON geometry.
  target jsonb NOT NULL,
  -- Set when the target is a region that the team drew.
  region_id uuid REFERENCES regions ON DELETE CASCADE,
  hours double precision,
  include_predicted boolean NOT NULL,
  email boolean NOT NULL,
  enabled boolean NOT NULL,
  revision integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL DEFAULT now(),
  CHECK (num_nonnulls(vessel_id, list_id) = 1),
  FOREIGN KEY (team_id, owner_id) REFERENCES members ON DELETE CASCADE
);
CREATE INDEX ON alert_rules (owner_id, team_id, position);
CREATE INDEX ON alert_rules (list_id) WHERE list_id IS NOT NULL;
CREATE INDEX ON alert_rules (region_id) WHERE region_id IS NOT NULL;

-- What a rule remembers of a vessel between reports. A mark of an earlier revision is void.
CREATE TABLE alert_marks (
  rule_id uuid NOT NULL REFERENCES alert_rules ON DELETE CASCADE,
  vessel_key integer NOT NULL,
  revision integer NOT NULL,
  mark jsonb NOT NULL,
  PRIMARY KEY (rule_id, vessel_key)
);

CREATE TABLE alert_events (
  id uuid PRIMARY KEY,
  position bigint GENERATED ALWAYS AS IDENTITY,
  team_id uuid NOT NULL,
  owner_id uuid NOT NULL,
  -- No reference: an event outlives its rule.
  rule_id uuid NOT NULL,
  vessel_id text COLLATE "C" NOT NULL,
  -- Names the visit, stay, crossing or voyage that may fire only once.
  occasion text COLLATE "C" NOT NULL,
  vessel_name text NOT NULL,
  imo integer,
  trigger text NOT NULL,
  occurred_at timestamptz NOT NULL,
  detail text NOT NULL,
  read boolean NOT NULL DEFAULT false,
  UNIQUE (rule_id, vessel_id, occasion),
  FOREIGN KEY (team_id, owner_id) REFERENCES members ON DELETE CASCADE
);
CREATE INDEX ON alert_events (owner_id, team_id, occurred_at, position);
CREATE INDEX ON alert_events (owner_id, team_id) WHERE NOT read;
