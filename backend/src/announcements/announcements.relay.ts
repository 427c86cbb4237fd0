import { Injectable } from '@nestjs/common';
import { PrismaService } from '../database/prisma.service';
import { ChangeRelay } from '../realtime/change-relay';
import { SocketHub } from '../realtime/socket-hub';
import { toAnnouncement } from './announcement-wire';
import { READABLE_BY } from './announcements.service';

@Injectable()
export class AnnouncementsRelay {
  constructor(prisma: PrismaService, hub: SocketHub, relay: ChangeRelay) {
    relay.each('announcement', (id) =>
      Promise.resolve(hub.toAdmins('announcement.updated', { id })),
    );
    relay.each('announcement_sent', async (id) => {
      const row = await prisma.announcement.findFirst({
        where: { AND: [{ id }, READABLE_BY.vendor] },
      });
      if (row) hub.toVendors('announcement.sent', toAnnouncement(row));
    });
  }
}
