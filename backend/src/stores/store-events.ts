import { Injectable, type OnModuleInit } from '@nestjs/common';
import { ChangeRelay } from '../realtime/change-relay';
import { SocketHub } from '../realtime/socket-hub';
import { StoreReader } from './store-reader';

/** Sends the database's store notifications to the sockets that may hear them. */
@Injectable()
export class StoreEvents implements OnModuleInit {
  constructor(
    private readonly relay: ChangeRelay,
    private readonly hub: SocketHub,
    private readonly reader: StoreReader,
  ) {}

  onModuleInit(): void {
    this.relay.inBatches(['store', 'store.reminder'], async (changes) => {
      const stores = await this.reader.many(
        null,
        changes.map(({ id }) => id),
      );
      for (const store of stores) {
        this.hub.toOwnerAndAdmins(store.owner_id, 'store.status', store);
        if (
          changes.some(
            ({ kind, id }) => kind === 'store.reminder' && id === store.id,
          )
        ) {
          this.hub.toAccount(store.owner_id, 'store.reminder', {
            store_id: store.id,
          });
        }
      }
    });
  }
}
