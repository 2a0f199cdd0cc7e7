/** Sets, the age mark, consignment and the cash box. */
export const FORMAT_2: readonly string[] = [
  'ALTER TABLE items ADD COLUMN adult_only INTEGER NOT NULL DEFAULT 0 CHECK (adult_only IN (0, 1))',
  'ALTER TABLE items ADD COLUMN owner TEXT',
  'ALTER TABLE items ADD COLUMN sold_in_sets INTEGER NOT NULL DEFAULT 0 CHECK (sold_in_sets >= 0)',

  `CREATE TABLE set_parts (
    set_id TEXT NOT NULL REFERENCES items ON DELETE CASCADE,
    item_id TEXT NOT NULL REFERENCES items CHECK (item_id <> set_id),
    position INTEGER NOT NULL,
    qty INTEGER NOT NULL CHECK (qty BETWEEN 1 AND 999),
    PRIMARY KEY (set_id, item_id)
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX set_parts_by_item ON set_parts (item_id)',

  `CREATE TABLE cash_floats (
    event_id TEXT PRIMARY KEY REFERENCES events ON DELETE CASCADE,
    amount INTEGER NOT NULL CHECK (amount BETWEEN 0 AND 9999999),
    at INTEGER NOT NULL,
    utc_offset INTEGER NOT NULL,
    revenue_before INTEGER NOT NULL CHECK (revenue_before >= 0)
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE cash_moves (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    event_id TEXT NOT NULL REFERENCES events ON DELETE CASCADE,
    at INTEGER NOT NULL,
    utc_offset INTEGER NOT NULL,
    amount INTEGER NOT NULL CHECK (amount <> 0),
    reservation_id TEXT REFERENCES reservations (id),
    through_box INTEGER CHECK (through_box IN (0, 1))
  ) STRICT`,
  'CREATE INDEX cash_moves_by_event ON cash_moves (event_id)',
  'CREATE INDEX cash_moves_by_reservation ON cash_moves (reservation_id) WHERE reservation_id IS NOT NULL',

  `CREATE TABLE cash_counts (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    event_id TEXT NOT NULL REFERENCES events ON DELETE CASCADE,
    at INTEGER NOT NULL,
    utc_offset INTEGER NOT NULL,
    float_amount INTEGER NOT NULL CHECK (float_amount >= 0),
    expected INTEGER NOT NULL,
    piles TEXT NOT NULL CHECK (json_valid(piles))
  ) STRICT`,
  'CREATE INDEX cash_counts_by_event ON cash_counts (event_id)',
];
