import { Injectable } from '@nestjs/common';
import { PrismaService } from '../database/prisma.service';
import { ChangeRelay } from '../realtime/change-relay';
import { SocketHub } from '../realtime/socket-hub';

@Injectable()
export class DisputesRelay {
  constructor(prisma: PrismaService, hub: SocketHub, relay: ChangeRelay) {
    relay.each('dispute', async (id) => {
      const row = await prisma.disputeDetail.findUnique({
        where: { id },
        select: { owner_id: true, order_id: true },
      });
      if (row)
        hub.toOwnerAndAdmins(row.owner_id, 'dispute.updated', {
          id,
          order_id: row.order_id,
        });
    });
  }
}
