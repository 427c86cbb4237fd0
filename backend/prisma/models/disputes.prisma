enum DisputeStatus {
  open
  investigating
  resolved
  closed

  @@map("dispute_status")
}

enum DisputeOutcome {
  none
  partial_refund
  full_refund

  @@map("dispute_outcome")
}

model Dispute {
  id            String          @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  order_id      String          @db.Uuid
  opened_by     String          @db.Uuid
  reason        String
  photo_urls    String[]        @default([])
  status        DisputeStatus   @default(open)
  outcome       DisputeOutcome?
  refund_amount Decimal?        @db.Decimal(12, 2)
  admin_notes   String          @default("")
  created_at    DateTime        @default(dbgenerated("platform_now()")) @db.Timestamptz(3)
  resolved_at   DateTime?       @db.Timestamptz

  @@map("disputes")
}

/// A view: a dispute with its order, its store and what can still be refunded.
model DisputeDetail {
  id             String          @id @db.Uuid
  order_id       String          @db.Uuid
  opened_by      String          @db.Uuid
  reason         String
  photo_urls     String[]
  status         DisputeStatus
  outcome        DisputeOutcome?
  refund_amount  Decimal?        @db.Decimal(12, 2)
  admin_notes    String
  created_at     DateTime        @db.Timestamptz(3)
  resolved_at    DateTime?       @db.Timestamptz
  order_number   Int
  order_total    Decimal         @db.Decimal(12, 2)
  store_id       String          @db.Uuid
  store_name     String
  owner_id       String          @db.Uuid
  opened_by_role Role
  thread_id      String?         @db.Uuid
  refundable     Decimal

  @@map("dispute_details")
}
