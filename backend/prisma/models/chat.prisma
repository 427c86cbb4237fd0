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

/// A view: a thread with the names and the last message that a list shows.
model ThreadDetail {
  id              String     @id @db.Uuid
  kind            ThreadKind
  order_id        String?    @db.Uuid
  store_id        String?    @db.Uuid
  customer_id     String?    @db.Uuid
  last_message_at DateTime   @db.Timestamptz(3)
  vendor_unread   Int
  admin_unread    Int
  owner_id        String?    @db.Uuid
  store_name      String?
  order_number    Int?
  customer_name   String?
  last_message    Json?

  @@map("thread_details")
}

/// A view: a message with its sender, and the owner of its thread's store.
model MessageDetail {
  id          String     @id @db.Uuid
  thread_id   String     @db.Uuid
  sender_id   String     @db.Uuid
  body        String
  photo_url   String?
  created_at  DateTime   @db.Timestamptz(3)
  client_id   String     @db.Uuid
  thread_kind ThreadKind
  owner_id    String?    @db.Uuid
  sender_role Role
  sender_name String

  @@map("message_details")
}
