import type { ClientEvents, ServerEvents, Uuid } from '@food-delivery/domain';
import { Injectable, Logger } from '@nestjs/common';
import { scopeOwner } from '../access/scope';
import { toApiError } from '../errors/to-api-error';
import { type Connection, frameText } from './connection';

type Handler<Args extends unknown[]> = (
  connection: Connection,
  ...args: Args
) => unknown;
type EventName = keyof ServerEvents;

/** This process's open sockets: who hears a frame, and which features hear from a device. */
@Injectable()
export class SocketHub {
  private readonly logger = new Logger(SocketHub.name);
  private readonly all = new Set<Connection>();
  /** Keyed by `scopeOwner`: a vendor's id, or null for those who see everything. */
  private readonly byScope = new Map<Uuid | null, Set<Connection>>();
  private readonly openHandlers: Handler<[]>[] = [];
  private readonly closeHandlers: Handler<[]>[] = [];
  private readonly frameHandlers = new Map<string, Handler<[unknown]>[]>();

  get connections(): ReadonlySet<Connection> {
    return this.all;
  }

  /** Everyone who may see a row of this owner's stores. */
  toOwnerAndAdmins<Name extends EventName>(
    ownerId: Uuid,
    event: Name,
    data: ServerEvents[Name],
  ): void {
    this.jsonToOwnerAndAdmins(ownerId, event, JSON.stringify(data));
  }

  /** The same, for data that the database has already serialised. */
  jsonToOwnerAndAdmins(ownerId: Uuid, event: EventName, json: string): void {
    const text = frameText(event, json);
    for (const scope of [ownerId, null]) {
      this.byScope
        .get(scope)
        ?.forEach((connection) => connection.sendText(text));
    }
  }

  toAccount<Name extends EventName>(
    profileId: Uuid,
    event: Name,
    data: ServerEvents[Name],
  ): void {
    this.sendWhere(({ caller }) => caller.id === profileId, event, data);
  }

  toSignIn<Name extends EventName>(
    signInId: Uuid,
    event: Name,
    data: ServerEvents[Name],
  ): void {
    this.sendWhere(({ caller }) => caller.signInId === signInId, event, data);
  }

  toAdmins<Name extends EventName>(
    event: Name,
    data: ServerEvents[Name],
  ): void {
    this.sendWhere(({ caller }) => caller.role === 'admin', event, data);
  }

  toVendors<Name extends EventName>(
    event: Name,
    data: ServerEvents[Name],
  ): void {
    this.sendWhere(({ caller }) => caller.role === 'vendor', event, data);
  }

  toEveryone<Name extends EventName>(
    event: Name,
    data: ServerEvents[Name],
  ): void {
    this.sendWhere(() => true, event, data);
  }

  /** For one connection, handlers are awaited in turn: opening, each frame, closing. */
  onOpen(handler: Handler<[]>): void {
    this.openHandlers.push(handler);
  }

  /** `data` is whatever the device sent, so the handler must validate it. */
  onFrame(event: keyof ClientEvents, handler: Handler<[data: unknown]>): void {
    this.frameHandlers.set(event, [
      ...(this.frameHandlers.get(event) ?? []),
      handler,
    ]);
  }

  onClose(handler: Handler<[]>): void {
    this.closeHandlers.push(handler);
  }

  /** Serves a connection until it has closed and every handler has heard so. */
  async serve(connection: Connection): Promise<void> {
    const scope = scopeOwner(connection.caller);
    const peers = this.byScope.get(scope) ?? new Set<Connection>();
    this.byScope.set(scope, peers.add(connection));
    this.all.add(connection);
    connection.listen(
      () => this.run(this.openHandlers, connection),
      ({ event, data }) =>
        this.run(this.frameHandlers.get(event) ?? [], connection, data),
    );

    await connection.finished;
    this.all.delete(connection);
    peers.delete(connection);
    if (peers.size === 0) this.byScope.delete(scope);
    await this.run(this.closeHandlers, connection);
  }

  private sendWhere(
    hears: (connection: Connection) => boolean,
    event: EventName,
    data: unknown,
  ): void {
    const text = frameText(event, JSON.stringify(data));
    for (const connection of this.all) {
      if (hears(connection)) connection.sendText(text);
    }
  }

  private async run<Args extends unknown[]>(
    handlers: Handler<Args>[],
    connection: Connection,
    ...args: Args
  ): Promise<void> {
    for (const handler of handlers) {
      try {
        await handler(connection, ...args);
      } catch (error) {
        const { status, message } = toApiError(error);
        if (status >= 500) this.logger.error(error);
        else this.logger.debug(`A frame was refused: ${message}`);
      }
    }
  }
}
