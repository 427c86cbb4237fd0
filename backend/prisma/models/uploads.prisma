enum UploadPurpose {
  logo
  menu_item
  document
  chat
  evidence

  @@map("upload_purpose")
}

model Upload {
  id         String        @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  owner_id   String        @db.Uuid
  purpose    UploadPurpose
  created_at DateTime      @default(dbgenerated("platform_now()")) @db.Timestamptz

  @@map("uploads")
}
