CREATE TABLE bunker_quotes (
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  locode text NOT NULL,
  grade text NOT NULL,
  price_usd_t numeric(8, 3) NOT NULL,
  date date NOT NULL,
  supplier text NOT NULL,
  PRIMARY KEY (team_id, locode, grade)
);

CREATE TABLE vessel_performance (
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  vessel_id text NOT NULL,
  speed_kn numeric NOT NULL,
  consumption_t_per_day numeric NOT NULL,
  grade text NOT NULL,
  basis text NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (team_id, vessel_id)
);

CREATE TABLE allowance_rates (
  team_id uuid PRIMARY KEY REFERENCES teams ON DELETE CASCADE,
  allowance_eur numeric NOT NULL,
  usd_per_eur numeric NOT NULL,
  updated_at timestamptz NOT NULL
);
