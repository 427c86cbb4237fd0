enum Role {
  vendor
  admin
  customer

  @@map("profile_role")
}

model Profile {
  id           String   @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  role         Role     @default(customer)
  full_name    String   @default("")
  email        String
  phone        String   @default("")
  push_token   String?
  notif_orders Boolean  @default(true)
  notif_chat   Boolean  @default(true)
  created_at   DateTime @default(dbgenerated("platform_now()")) @db.Timestamptz

  credential Credential?
  sign_ins   SignIn[]
  audit_logs AuditLog[]
  stores     Store[]
  orders     Order[]

  @@map("profiles")
}

model Credential {
  profile_id    String @id @db.Uuid
  password_hash String

  profile Profile @relation(fields: [profile_id], references: [id])

  @@map("credentials")
}

model SignIn {
  id           String   @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  profile_id   String   @db.Uuid
  refresh_hash String   @unique
  user_agent   String   @default("")
  created_at   DateTime @default(dbgenerated("platform_now()")) @db.Timestamptz

  profile Profile @relation(fields: [profile_id], references: [id])

  @@map("sign_ins")
}

model Attempt {
  key       String   @id
  count     Int
  resets_at DateTime @db.Timestamptz

  @@map("attempts")
}

model Secret {
  name  String @id
  value String

  @@map("secrets")
}

model AuditLog {
  id         String   @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  admin_id   String   @db.Uuid
  action     String
  target_id  String   @db.Uuid
  detail     String   @default("")
  created_at DateTime @default(dbgenerated("platform_now()")) @db.Timestamptz(3)

  admin Profile @relation(fields: [admin_id], references: [id])

  @@map("audit_logs")
}
