import type { Message, Page } from '@food-delivery/domain';
import { Injectable } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { AuditService } from '../audit/audit.service';
import { PrismaService } from '../database/prisma.service';
import { invalid } from '../errors/api-error';
import { keyset, type PageQueryDto } from '../input/paging';
import { UploadsService } from '../uploads/uploads.service';
import { toMessage } from './chat-wire';
import type { CustomerMessageDto, SendMessageDto } from './dto/message.dto';
import { asCustomer, type Participant } from './participant';
import { ThreadsService } from './threads.service';

@Injectable()
export class MessagesService {
  constructor(
    private readonly prisma: PrismaService,
    private readonly threads: ThreadsService,
    private readonly uploads: UploadsService,
    private readonly audit: AuditService,
  ) {}

  async list(
    who: Participant,
    threadId: string,
    query: PageQueryDto,
  ): Promise<Page<Message>> {
    await this.threads.get(who, threadId);
    const page = keyset(query, 'created_at', 'instant', 'desc');
    const rows = await this.prisma.messageDetail.findMany({
      where: { AND: [{ thread_id: threadId }, page.where] },
      orderBy: page.orderBy,
      take: page.take,
    });
    return page.of(rows, toMessage);
  }

  /** Resolves once the message is stored, whether by this call or by an earlier one. The database checks who may write. */
  async send(
    sender: Participant,
    { thread_id, client_id, body = '', photo_url }: SendMessageDto,
  ): Promise<void> {
    if (body === '' && !photo_url)
      throw invalid({ body: 'Write a message or add a photo.' });
    await this.uploads.assertOwn(sender.id, 'chat', { photo_url });
    await this.prisma.$transaction(async (tx) => {
      const [stored] = await tx.message.createManyAndReturn({
        data: { thread_id, sender_id: sender.id, client_id, body, photo_url },
        skipDuplicates: true,
        select: { id: true },
      });
      if (stored && sender.role === 'admin')
        await this.audit.record(tx, sender, 'message.send', stored.id, body);
    });
  }

  async sendForCustomer(
    threadId: string,
    { customer_id, client_id = randomUUID(), ...content }: CustomerMessageDto,
  ): Promise<Message> {
    const customer = asCustomer(customer_id);
    // Without this, the id of the store's owner or of an admin would pass for a customer's.
    await this.threads.get(customer, threadId);
    await this.send(customer, { ...content, thread_id: threadId, client_id });
    return toMessage(
      await this.prisma.messageDetail.findFirstOrThrow({
        where: { sender_id: customer_id, client_id },
      }),
    );
  }
}
