/** Events, items, stock, sales and reservations. A released format is never edited: add the next one. */
export const FORMAT_1: readonly string[] = [
  `CREATE TABLE events (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (name <> ''),
    date TEXT NOT NULL CHECK (date GLOB '[0-9][0-9][0-9][0-9]-[01][0-9]-[0-3][0-9]'),
    venue TEXT,
    booth_label TEXT,
    menu_image TEXT,
    menu_width INTEGER CHECK (menu_width > 0),
    menu_height INTEGER CHECK (menu_height > 0),
    created_at INTEGER NOT NULL,
    CHECK ((menu_image IS NULL) = (menu_width IS NULL) AND (menu_image IS NULL) = (menu_height IS NULL))
  ) STRICT`,

  `CREATE TABLE items (
    id TEXT PRIMARY KEY,
    event_id TEXT NOT NULL REFERENCES events ON DELETE CASCADE,
    name TEXT NOT NULL CHECK (name <> ''),
    price INTEGER NOT NULL CHECK (price BETWEEN 0 AND 999999),
    initial_stock INTEGER NOT NULL CHECK (initial_stock BETWEEN 0 AND 99999),
    image TEXT,
    category TEXT CHECK (category IN ('new', 'existing', 'goods')),
    sort_order INTEGER NOT NULL,
    hidden INTEGER NOT NULL CHECK (hidden IN (0, 1)),
    adjusted INTEGER NOT NULL,
    sold_alone INTEGER NOT NULL CHECK (sold_alone >= 0),
    revenue INTEGER NOT NULL CHECK (revenue >= 0),
    reserved_unpaid INTEGER NOT NULL CHECK (reserved_unpaid >= 0),
    reserved_paid INTEGER NOT NULL CHECK (reserved_paid >= 0)
  ) STRICT`,
  'CREATE INDEX items_by_event ON items (event_id, sort_order)',

  `CREATE TABLE stock_adjustments (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    item_id TEXT NOT NULL REFERENCES items ON DELETE CASCADE,
    delta INTEGER NOT NULL CHECK (delta <> 0),
    reason TEXT NOT NULL CHECK (reason <> ''),
    at INTEGER NOT NULL,
    utc_offset INTEGER NOT NULL
  ) STRICT`,
  'CREATE INDEX adjustments_by_item ON stock_adjustments (item_id)',

  `CREATE TABLE hotspots (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    event_id TEXT NOT NULL REFERENCES events ON DELETE CASCADE,
    item_id TEXT NOT NULL REFERENCES items ON DELETE CASCADE,
    x REAL NOT NULL CHECK (x >= 0),
    y REAL NOT NULL CHECK (y >= 0),
    w REAL NOT NULL CHECK (w > 0 AND x + w < 1.001),
    h REAL NOT NULL CHECK (h > 0 AND y + h < 1.001)
  ) STRICT`,
  'CREATE INDEX hotspots_by_event ON hotspots (event_id)',
  'CREATE INDEX hotspots_by_item ON hotspots (item_id)',

  `CREATE TABLE reservations (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    event_id TEXT NOT NULL REFERENCES events ON DELETE CASCADE,
    customer_label TEXT NOT NULL CHECK (customer_label <> ''),
    note TEXT,
    prepaid INTEGER NOT NULL CHECK (prepaid IN (0, 1)),
    status TEXT NOT NULL CHECK (status IN ('waiting', 'handed_over', 'cancelled')),
    created_at INTEGER NOT NULL,
    created_offset INTEGER NOT NULL,
    handed_over_at INTEGER,
    handed_over_offset INTEGER,
    CHECK ((status = 'handed_over') = (handed_over_at IS NOT NULL)),
    CHECK ((handed_over_at IS NULL) = (handed_over_offset IS NULL))
  ) STRICT`,
  'CREATE INDEX reservations_by_event ON reservations (event_id)',

  `CREATE TABLE reservation_lines (
    reservation_id TEXT NOT NULL REFERENCES reservations (id) ON DELETE CASCADE,
    item_id TEXT NOT NULL REFERENCES items,
    position INTEGER NOT NULL,
    qty INTEGER NOT NULL CHECK (qty BETWEEN 1 AND 999),
    PRIMARY KEY (reservation_id, item_id)
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX reservation_lines_by_item ON reservation_lines (item_id)',

  `CREATE TABLE sales (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    event_id TEXT NOT NULL REFERENCES events ON DELETE CASCADE,
    at INTEGER NOT NULL,
    utc_offset INTEGER NOT NULL,
    total INTEGER NOT NULL CHECK (total >= 0),
    received INTEGER NOT NULL CHECK (received BETWEEN total AND 9999999),
    change INTEGER NOT NULL CHECK (change = received - total),
    status TEXT NOT NULL CHECK (status IN ('completed', 'voided')),
    reservation_id TEXT REFERENCES reservations (id)
  ) STRICT`,
  'CREATE INDEX sales_by_event ON sales (event_id)',
  // Nulls never collide, so any number of voided sales can stand beside the completed one.
  `CREATE UNIQUE INDEX one_payment_per_reservation ON sales (reservation_id, nullif(status, 'voided'))
    WHERE reservation_id IS NOT NULL`,

  `CREATE TABLE sale_lines (
    sale_seq INTEGER NOT NULL REFERENCES sales ON DELETE CASCADE,
    position INTEGER NOT NULL,
    item_id TEXT NOT NULL REFERENCES items,
    item_name TEXT NOT NULL,
    unit_price INTEGER NOT NULL CHECK (unit_price BETWEEN 0 AND 999999),
    qty INTEGER NOT NULL CHECK (qty BETWEEN 1 AND 999),
    PRIMARY KEY (sale_seq, position)
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX sale_lines_by_item ON sale_lines (item_id)',

  `CREATE TABLE hour_totals (
    event_id TEXT NOT NULL REFERENCES events ON DELETE CASCADE,
    day TEXT NOT NULL,
    hour INTEGER NOT NULL CHECK (hour BETWEEN 0 AND 23),
    revenue INTEGER NOT NULL,
    units INTEGER NOT NULL,
    sale_count INTEGER NOT NULL,
    PRIMARY KEY (event_id, day, hour)
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE carts (
    event_id TEXT PRIMARY KEY REFERENCES events ON DELETE CASCADE,
    id TEXT NOT NULL,
    lines TEXT NOT NULL CHECK (json_valid(lines))
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE open_event (
    only_row INTEGER PRIMARY KEY CHECK (only_row = 1),
    event_id TEXT REFERENCES events ON DELETE SET NULL
  ) STRICT`,
];
