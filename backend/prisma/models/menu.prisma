model MenuCategory {
  id       String @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  store_id String @db.Uuid
  name     String
  sort     Int    @default(0)

  store Store      @relation(fields: [store_id], references: [id])
  items MenuItem[]

  @@map("menu_categories")
}

model MenuItem {
  id                     String    @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  store_id               String    @db.Uuid
  category_id            String?   @db.Uuid
  name                   String
  description            String    @default("")
  price                  Decimal   @db.Decimal(8, 2)
  photo_url              String?
  available              Boolean   @default(true)
  sold_out_until         DateTime? @db.Timestamptz
  sold_out_with_category Boolean   @default(false)
  own_sold_out_until     DateTime? @db.Timestamptz
  hidden_by_admin        Boolean   @default(false)
  deleted                Boolean   @default(false)
  updated_at             DateTime  @default(dbgenerated("platform_now()")) @db.Timestamptz

  store    Store         @relation(fields: [store_id], references: [id])
  category MenuCategory? @relation(fields: [category_id], references: [id])

  @@map("menu_items")
}
