CREATE TABLE support_threads (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  UNIQUE (team_id, user_id)
);

CREATE TABLE support_messages (
  thread_id uuid NOT NULL REFERENCES support_threads ON DELETE CASCADE,
  position bigint GENERATED ALWAYS AS IDENTITY,
  id uuid NOT NULL,
  -- NULL for the user's own messages.
  agent_name text,
  text text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (thread_id, position),
  UNIQUE (thread_id, id)
);
