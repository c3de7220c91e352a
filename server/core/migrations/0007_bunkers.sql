CREATE TABLE bunker_prices (
  locode text NOT NULL,
  grade text NOT NULL,
  -- The month of delivery as "2027-03", or empty for the spot price.
  month text COLLATE "C" NOT NULL,
  date date NOT NULL,
  price_usd_t numeric(8, 3) NOT NULL,
  source text NOT NULL,
  PRIMARY KEY (locode, grade, date, month)
);
