enum ThreadKind {
  order
  support

  @@map("thread_kind")
}

model ChatThread {
  id              String     @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  kind            ThreadKind
  order_id        String?    @unique @db.Uuid
  store_id        String?    @db.Uuid
  customer_id     String?    @db.Uuid
  last_message_at DateTime   @default(dbgenerated("platform_now()")) @db.Timestamptz(3)
  vendor_unread   Int        @default(0)
  admin_unread    Int        @default(0)

  messages Message[]

  @@map("chat_threads")
}

model Message {
  id         String   @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  thread_id  String   @db.Uuid
  sender_id  String   @db.Uuid
  body       String   @default("")
  photo_url  String?
  created_at DateTime @default(dbgenerated("platform_now()")) @db.Timestamptz(3)
  client_id  String   @default(dbgenerated("gen_random_uuid()")) @db.Uuid

  thread ChatThread @relation(fields: [thread_id], references: [id])

  @@unique([sender_id, client_id])
  @@map("messages")
}
