import { Header } from '@nestjs/common';

/** JSON that the database has serialised. It goes out as it is, never parsed on the way. */
export type JsonText = string;

/** Marks a route that returns `JsonText`. */
export const RepliesJsonText = (): MethodDecorator =>
  Header('Content-Type', 'application/json; charset=utf-8');
