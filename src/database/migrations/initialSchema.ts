const SYNC_COLUMNS = `
  id TEXT PRIMARY KEY,
  updatedAt INTEGER NOT NULL,
  deletedAt INTEGER,
  restoredAt INTEGER`;

const SYNCED_TABLES = [
  `CREATE TABLE statuses (${SYNC_COLUMNS},
    name TEXT NOT NULL,
    color TEXT NOT NULL,
    sortOrder INTEGER NOT NULL,
    countsAsSales INTEGER NOT NULL,
    isFinished INTEGER NOT NULL,
    replacementStatusId TEXT
  ) STRICT`,
  `CREATE TABLE customers (${SYNC_COLUMNS},
    name TEXT NOT NULL,
    reading TEXT NOT NULL,
    postalCode TEXT NOT NULL,
    address1 TEXT NOT NULL,
    address2 TEXT NOT NULL,
    city TEXT NOT NULL,
    region TEXT NOT NULL,
    countryCode TEXT NOT NULL,
    honorific TEXT,
    phone TEXT NOT NULL,
    email TEXT NOT NULL,
    snsHandle TEXT NOT NULL,
    notes TEXT NOT NULL,
    createdAt INTEGER NOT NULL
  ) STRICT`,
  `CREATE TABLE products (${SYNC_COLUMNS},
    name TEXT NOT NULL,
    unitPrice INTEGER NOT NULL,
    unitCost INTEGER,
    sku TEXT NOT NULL,
    category TEXT NOT NULL,
    stockNote TEXT NOT NULL,
    active INTEGER NOT NULL,
    createdAt INTEGER NOT NULL
  ) STRICT`,
  `CREATE TABLE orders (${SYNC_COLUMNS},
    title TEXT NOT NULL,
    customerId TEXT,
    orderDate TEXT NOT NULL,
    deadline INTEGER,
    statusId TEXT NOT NULL,
    shippingFee INTEGER NOT NULL,
    discount INTEGER NOT NULL,
    notes TEXT NOT NULL,
    trackingNumber TEXT NOT NULL,
    documentNumber TEXT NOT NULL,
    shippedAt INTEGER,
    createdAt INTEGER NOT NULL
  ) STRICT`,
  `CREATE TABLE orderItems (${SYNC_COLUMNS},
    orderId TEXT NOT NULL,
    productId TEXT,
    name TEXT NOT NULL,
    quantity INTEGER NOT NULL,
    unitPrice INTEGER NOT NULL,
    unitCost INTEGER,
    position INTEGER NOT NULL
  ) STRICT`,
  `CREATE TABLE payments (${SYNC_COLUMNS},
    orderId TEXT NOT NULL,
    amount INTEGER NOT NULL,
    paymentDate TEXT NOT NULL,
    paymentMethod TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE photos (${SYNC_COLUMNS},
    ownerType TEXT NOT NULL,
    ownerId TEXT NOT NULL,
    filePath TEXT NOT NULL,
    caption TEXT NOT NULL,
    createdAt INTEGER NOT NULL
  ) STRICT`,
  `CREATE TABLE reminders (${SYNC_COLUMNS},
    orderId TEXT,
    title TEXT NOT NULL,
    fireAt INTEGER NOT NULL,
    kind TEXT NOT NULL,
    state TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE settings (${SYNC_COLUMNS}, value TEXT NOT NULL) STRICT`,

  'CREATE INDEX ordersByCustomer ON orders (customerId)',
  'CREATE INDEX ordersByStatus ON orders (statusId)',
  'CREATE INDEX ordersByDeadline ON orders (deadline, id) WHERE deadline IS NOT NULL',
  'CREATE INDEX orderItemsByOrder ON orderItems (orderId)',
  'CREATE INDEX orderItemsByProduct ON orderItems (productId) WHERE productId IS NOT NULL',
  'CREATE INDEX paymentsByOrder ON payments (orderId)',
  'CREATE INDEX photosByOwner ON photos (ownerId, createdAt)',
  'CREATE INDEX remindersByOrder ON reminders (orderId)',
  'CREATE INDEX remindersByState ON reminders (state, fireAt)',
  ...['customers', 'products', 'orders', 'orderItems', 'payments', 'photos', 'reminders'].map(
    (table) =>
      `CREATE INDEX ${table}ByDeletion ON ${table} (deletedAt) WHERE deletedAt IS NOT NULL`,
  ),
];

/** The search index refers to a listing by `rowNumber`. */
const LISTING_COLUMNS = `
  rowNumber INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  searchKey TEXT NOT NULL`;

/** Returns the statements that index the trigrams of `table`'s search keys, and keep them current. */
function defineSearchIndex(table: string): string[] {
  const index = `${table}Search`;
  // With two separators appended, every character of a key starts a trigram. A text of one or two
  // characters is then found as a prefix in the trigram table.
  const insertion = `INSERT INTO ${index} (rowid, text)
    VALUES (new.rowNumber, new.searchKey || char(10, 10))`;
  const deletion = `INSERT INTO ${index} (${index}, rowid, text)
    VALUES ('delete', old.rowNumber, old.searchKey || char(10, 10))`;
  return [
    `CREATE VIRTUAL TABLE ${index}
      USING fts5(text, content = '', columnsize = 0, tokenize = 'trigram case_sensitive 1')`,
    `CREATE VIRTUAL TABLE ${table}Trigrams USING fts5vocab(${index}, instance)`,
    `CREATE TRIGGER ${index}Insert AFTER INSERT ON ${table} BEGIN ${insertion}; END`,
    `CREATE TRIGGER ${index}Delete AFTER DELETE ON ${table} BEGIN ${deletion}; END`,
    `CREATE TRIGGER ${index}Update AFTER UPDATE OF searchKey ON ${table}
      BEGIN ${deletion}; ${insertion}; END`,
  ];
}

const LISTING_TABLES = [
  `CREATE TABLE orderListings (${LISTING_COLUMNS},
    statusId TEXT NOT NULL,
    customerId TEXT,
    orderDate TEXT NOT NULL,
    shippedAt INTEGER,
    createdAt INTEGER NOT NULL,
    total INTEGER NOT NULL,
    paidAmount INTEGER NOT NULL,
    grossProfit INTEGER,
    uncostedItemCount INTEGER NOT NULL,
    deadlineSortKey INTEGER NOT NULL
  ) STRICT`,
  // One index per sort. Each contains `statusId`, so the status filter reads no table row.
  'CREATE INDEX orderListingsByDeadline ON orderListings (deadlineSortKey, id, statusId)',
  'CREATE INDEX orderListingsByCreation ON orderListings (createdAt, id, statusId)',
  'CREATE INDEX orderListingsByTotal ON orderListings (total, id, statusId)',
  'CREATE INDEX orderListingsByStatus ON orderListings (statusId, deadlineSortKey, id)',
  'CREATE INDEX orderListingsByCustomer ON orderListings (customerId, deadlineSortKey)',
  `CREATE INDEX orderListingsBySalesDate
    ON orderListings (shippedAt, orderDate, statusId, total, grossProfit, uncostedItemCount, id)`,
  `CREATE INDEX orderListingsByBalance ON orderListings (deadlineSortKey, id, statusId, total, paidAmount)
    WHERE total > paidAmount`,
  'CREATE TABLE statusCounts (id TEXT PRIMARY KEY, orderCount INTEGER NOT NULL) STRICT',
  ...['customerListings', 'productListings'].flatMap((table) => [
    `CREATE TABLE ${table} (${LISTING_COLUMNS}, sortKey TEXT NOT NULL) STRICT`,
    `CREATE INDEX ${table}ByName ON ${table} (sortKey, id)`,
  ]),
  ...['orderListings', 'customerListings', 'productListings'].flatMap(defineSearchIndex),
];

const DEVICE_TABLES = [
  ...['outbox', 'tombstones'].map(
    (table) => `CREATE TABLE ${table} (
      tableName TEXT NOT NULL,
      id TEXT NOT NULL,
      updatedAt INTEGER NOT NULL,
      PRIMARY KEY (tableName, id)
    ) STRICT, WITHOUT ROWID`,
  ),
  'CREATE TABLE localValues (id TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT',
];

const SYNC_STATE_TABLES = [
  `CREATE TABLE cloudRecords (
    id TEXT PRIMARY KEY,
    changeTag TEXT,
    mergedPushId TEXT,
    sentPushId TEXT
  ) STRICT, WITHOUT ROWID`,
  'CREATE TABLE cloudFiles (id TEXT PRIMARY KEY) STRICT, WITHOUT ROWID',
  `CREATE TABLE replacedVersions (
    id TEXT PRIMARY KEY,
    tableName TEXT NOT NULL,
    rowId TEXT NOT NULL,
    rowJson TEXT NOT NULL,
    replacedAt INTEGER NOT NULL
  ) STRICT`,
  'CREATE INDEX replacedVersionsByRow ON replacedVersions (tableName, rowId)',
  'CREATE INDEX replacedVersionsByTime ON replacedVersions (replacedAt)',
  `CREATE TABLE quarantinedRecords (
    id TEXT PRIMARY KEY,
    payload TEXT NOT NULL,
    reason TEXT NOT NULL
  ) STRICT`,
];

export const initialSchema: readonly string[] = [
  ...SYNCED_TABLES,
  ...LISTING_TABLES,
  ...DEVICE_TABLES,
  ...SYNC_STATE_TABLES,
];
