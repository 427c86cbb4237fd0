enum Island {
  providenciales
  grand_turk
  north_caicos
  middle_caicos
  south_caicos
  salt_cay

  @@map("island")
}

enum StoreStatus {
  pending
  approved
  rejected
  suspended

  @@map("store_status")
}

model Store {
  id                   String      @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  version              Int         @default(1)
  owner_id             String      @db.Uuid
  name                 String
  island               Island
  address              String
  category             String
  logo_url             String?
  document_urls        String[]    @default([])
  phone                String
  status               StoreStatus @default(pending)
  rejection_reason     String?
  pause_until          DateTime?   @db.Timestamptz
  paused_indefinitely  Boolean     @default(false)
  admin_pause_reason   String?
  island_pause_reason  String?
  auto_pause_reason    String?
  pause_when_unheard   Boolean     @default(false)
  pause_after_timeouts Boolean     @default(false)
  usual_prep_minutes   Int         @default(20)
  busy_minutes         Int         @default(0)
  busy_until           DateTime?   @db.Timestamptz
  min_order            Decimal     @default(0) @db.Decimal(8, 2)
  commission_rate      Decimal     @default(0.15) @db.Decimal(4, 3)
  rating               Decimal?    @db.Decimal(2, 1)
  review_at            DateTime    @default(dbgenerated("platform_now()")) @db.Timestamptz
  opens_at             DateTime?   @db.Timestamptz
  created_at           DateTime    @default(dbgenerated("platform_now()")) @db.Timestamptz(3)

  owner           Profile        @relation(fields: [owner_id], references: [id])
  opening_hours   OpeningHours[]
  special_hours   SpecialHours[]
  menu_categories MenuCategory[]
  menu_items      MenuItem[]
  orders          Order[]

  @@map("stores")
}

model OpeningHours {
  id       String   @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  store_id String   @db.Uuid
  weekday  Int
  opens    DateTime @db.Time
  closes   DateTime @db.Time

  store Store @relation(fields: [store_id], references: [id])

  @@map("opening_hours")
}

model SpecialHours {
  store_id String     @db.Uuid
  day      DateTime   @db.Date
  label    String?
  opens    DateTime[] @db.Time
  closes   DateTime[] @db.Time

  store Store @relation(fields: [store_id], references: [id])

  @@id([store_id, day])
  @@map("special_hours")
}

model IslandPause {
  id         String   @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  island     Island   @unique
  reason     String
  created_at DateTime @default(dbgenerated("platform_now()")) @db.Timestamptz(3)

  @@map("island_pauses")
}
