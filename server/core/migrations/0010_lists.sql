CREATE TABLE lists (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  type text NOT NULL CHECK (type IN ('vessel', 'port')),
  name text NOT NULL,
  colour text NOT NULL,
  show_on_map boolean NOT NULL,
  item_count integer NOT NULL DEFAULT 0,
  created_by uuid NOT NULL REFERENCES users,
  updated_at timestamptz NOT NULL DEFAULT now(),
  -- A deleted list keeps its row, so that its notes and rules can still name it.
  deleted_at timestamptz
);
CREATE INDEX ON lists (team_id, lower(name), id) WHERE deleted_at IS NULL;

CREATE TABLE list_items (
  list_id uuid NOT NULL REFERENCES lists ON DELETE CASCADE,
  -- A vessel's id or a port's locode.
  item_id text COLLATE "C" NOT NULL,
  position bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (item_id, list_id)
);
CREATE INDEX ON list_items (list_id, position) INCLUDE (item_id);
