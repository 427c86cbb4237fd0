import { Injectable } from '@nestjs/common';
import { PrismaService } from '../database/prisma.service';
import { toApiError } from '../errors/to-api-error';
import { parseDto } from '../input/parse-dto';
import { ChangeRelay } from '../realtime/change-relay';
import type { Connection } from '../realtime/connection';
import { SocketHub } from '../realtime/socket-hub';
import { toMessage } from './chat-wire';
import { SendMessageDto } from './dto/message.dto';
import { MessagesService } from './messages.service';

/** Chat's side of the socket: messages in from devices, and stored changes out to them. */
@Injectable()
export class ChatGateway {
  constructor(
    private readonly prisma: PrismaService,
    private readonly messages: MessagesService,
    private readonly hub: SocketHub,
    relay: ChangeRelay,
  ) {
    hub.onFrame('message.send', (connection, data) =>
      this.receive(connection, data),
    );
    relay.each('message', (id) => this.relayMessage(id));
    relay.each('vendor_unread', (id) => this.relayVendorUnread(id));
    relay.each('admin_unread', (id) => this.relayAdminUnread(id));
  }

  private async receive(connection: Connection, data: unknown): Promise<void> {
    const client_id = clientIdOf(data);
    try {
      await this.messages.send(
        connection.caller,
        await parseDto(SendMessageDto, data),
      );
      connection.send('ack', { client_id });
    } catch (error) {
      const { status, body } = toApiError(error);
      // A refusal stops the app's retries. Our own failure gets no answer, so it tries again.
      if (status >= 500) throw error;
      const [message = body.message] = Object.values(body.fields ?? {});
      connection.send('message.refused', { client_id, message });
    }
  }

  private async relayMessage(id: string): Promise<void> {
    const row = await this.prisma.messageDetail.findUnique({ where: { id } });
    if (!row) return;
    if (row.owner_id)
      this.hub.toOwnerAndAdmins(
        row.owner_id,
        'message.created',
        toMessage(row),
      );
    else this.hub.toAdmins('message.created', toMessage(row));
  }

  private async relayVendorUnread(id: string): Promise<void> {
    const thread = await this.prisma.threadDetail.findUnique({
      where: { id },
      select: { owner_id: true, vendor_unread: true },
    });
    if (thread?.owner_id)
      this.hub.toAccount(thread.owner_id, 'thread.unread', {
        thread_id: id,
        unread: thread.vendor_unread,
      });
  }

  private async relayAdminUnread(id: string): Promise<void> {
    const thread = await this.prisma.chatThread.findUnique({ where: { id } });
    if (thread)
      this.hub.toAdmins('thread.unread', {
        thread_id: id,
        unread: thread.admin_unread,
      });
  }
}

/** Echoed as the device wrote it, even when the rest of the frame is refused. */
function clientIdOf(data: unknown): string {
  const clientId = (data as { client_id?: unknown } | null)?.client_id;
  return typeof clientId === 'string' ? clientId : '';
}
