import { Injectable, type OnModuleInit } from '@nestjs/common';
import { PrismaService } from '../database/prisma.service';
import { ChangeRelay } from '../realtime/change-relay';
import { SocketHub } from '../realtime/socket-hub';

@Injectable()
export class MenuEventsService implements OnModuleInit {
  constructor(
    private readonly prisma: PrismaService,
    private readonly relay: ChangeRelay,
    private readonly hub: SocketHub,
  ) {}

  onModuleInit(): void {
    this.relay.inBatches(['menu'], async (changes) => {
      const stores = await this.prisma.store.findMany({
        where: { id: { in: changes.map(({ id }) => id) } },
        select: { id: true, owner_id: true },
      });
      for (const { id, owner_id } of stores) {
        this.hub.toOwnerAndAdmins(owner_id, 'menu.updated', { store_id: id });
      }
    });
  }
}
