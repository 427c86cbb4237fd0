enum OrderStatus {
  placed
  accepted
  ready
  picked_up
  delivered
  rejected
  cancelled

  @@map("order_status")
}

enum OrderParty {
  vendor
  admin
  customer
  courier
  system

  @@map("order_party")
}

model Order {
  id              String      @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  number          Int         @unique @default(autoincrement())
  version         Int         @default(1)
  store_id        String      @db.Uuid
  customer_id     String      @db.Uuid
  status          OrderStatus @default(placed)
  prep_minutes    Int?
  reject_reason   String?
  cancel_reason   String?
  cancelled_by    OrderParty?
  subtotal        Decimal     @db.Decimal(12, 2)
  delivery_fee    Decimal     @default(0) @db.Decimal(12, 2)
  total           Decimal     @db.Decimal(12, 2)
  commission_rate Decimal     @db.Decimal(4, 3)
  note            String?
  island          Island
  placed_at       DateTime    @default(dbgenerated("platform_now()")) @db.Timestamptz
  alerted_at      DateTime?   @db.Timestamptz
  reminded_at     DateTime?   @db.Timestamptz
  late_at         DateTime?   @db.Timestamptz
  accepted_at     DateTime?   @db.Timestamptz
  ready_at        DateTime?   @db.Timestamptz
  picked_up_at    DateTime?   @db.Timestamptz
  closed_at       DateTime?   @db.Timestamptz

  search_words Unsupported("tsvector") @default(dbgenerated("''::tsvector"))

  store    Store       @relation(fields: [store_id], references: [id])
  customer Profile     @relation(fields: [customer_id], references: [id])
  lines    OrderLine[]

  @@map("orders")
}

model OrderLine {
  id            String  @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  order_id      String  @db.Uuid
  seq           BigInt  @default(autoincrement())
  item_id       String  @db.Uuid
  name_snapshot String
  unit_price    Decimal @db.Decimal(8, 2)
  qty           Int
  options       String?

  order Order @relation(fields: [order_id], references: [id])

  @@map("order_lines")
}

model PrepAddition {
  order_id      String   @db.Uuid
  order_version Int
  minutes       Int
  added_at      DateTime @default(dbgenerated("platform_now()")) @db.Timestamptz

  @@id([order_id, order_version])
  @@map("prep_additions")
}

model IdempotencyKey {
  id         Bytes    @id
  body_hash  Bytes
  record_id  String   @db.Uuid
  created_at DateTime @default(dbgenerated("platform_now()")) @db.Timestamptz

  @@map("idempotency_keys")
}
