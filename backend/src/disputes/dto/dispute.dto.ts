import {
  DISPUTE_OUTCOMES,
  DISPUTE_STATUSES,
  LIMITS,
  parseRefund,
  type DisputeOutcome,
  type DisputeStatus,
  type Money,
  type NewDispute,
} from '@food-delivery/domain';
import {
  EnumField,
  ParsedField,
  TextField,
  UploadListField,
  UuidField,
} from '../../input/fields';
import { PageQueryDto } from '../../input/paging';

export class OpenDisputeDto implements NewDispute {
  @UuidField()
  order_id!: string;

  @TextField(LIMITS.disputeText)
  reason!: string;

  @UploadListField({ optional: true })
  photo_urls?: string[];
}

export class DisputeQueryDto extends PageQueryDto {
  @EnumField(DISPUTE_STATUSES, { optional: true })
  status?: DisputeStatus;

  @UuidField({ optional: true })
  order_id?: string;
}

export class ChangeDisputeDto {
  @TextField(LIMITS.disputeText, {
    optional: true,
    description: 'Added to the notes.',
  })
  note?: string;

  @EnumField(['resolved', 'closed'], { optional: true })
  status?: 'resolved' | 'closed';

  @EnumField(DISPUTE_OUTCOMES, {
    optional: true,
    description: 'Needed to resolve.',
  })
  outcome?: DisputeOutcome;

  @ParsedField(parseRefund, {
    optional: true,
    description: 'For a partial refund.',
    example: '10.00',
  })
  refund_amount?: Money;
}
