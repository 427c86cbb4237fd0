enum AnnouncementAudience {
  vendors
  customers
  all

  @@map("announcement_audience")
}

enum AnnouncementStatus {
  scheduled
  sent
  failed

  @@map("announcement_status")
}

model Announcement {
  id        String               @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  author_id String               @db.Uuid
  title     String
  body      String
  audience  AnnouncementAudience
  send_at   DateTime             @default(dbgenerated()) @db.Timestamptz(3)
  status    AnnouncementStatus   @default(scheduled)

  @@map("announcements")
}
