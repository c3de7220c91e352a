CREATE TABLE documents (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  position bigint GENERATED ALWAYS AS IDENTITY,
  subject_type text NOT NULL CHECK (subject_type IN ('vessel', 'port')),
  subject_id text COLLATE "C" NOT NULL,
  storage_key uuid NOT NULL REFERENCES media,
  file_name text NOT NULL,
  uploaded_by uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON documents (team_id, subject_id, position);
CREATE INDEX ON documents (storage_key);

CREATE TABLE contacts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  subject_type text NOT NULL CHECK (subject_type IN ('vessel', 'port')),
  subject_id text COLLATE "C" NOT NULL,
  name text NOT NULL,
  role text NOT NULL,
  phone text NOT NULL,
  email text NOT NULL
);
CREATE INDEX ON contacts (team_id, subject_id);
