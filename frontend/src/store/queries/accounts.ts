import type {
  AuditEntry,
  Page,
  Store,
  StoreQuery,
  Uuid,
} from '@food-delivery/domain';
import { fetchAuditLog } from '@/services/accountService';
import { fetchStore, fetchStores } from '@/services/vendorService';
import { answer, api, cursorPaging, type Cursor } from './base';

const accountQueries = api
  .enhanceEndpoints({ addTagTypes: ['AuditLog'] })
  .injectEndpoints({
    endpoints: (build) => ({
      auditLog: build.infiniteQuery<Page<AuditEntry>, void, Cursor>({
        infiniteQueryOptions: cursorPaging,
        queryFn: ({ pageParam }) =>
          answer(fetchAuditLog({ cursor: pageParam ?? undefined })),
        providesTags: ['AuditLog'],
      }),
      vendorList: build.infiniteQuery<Page<Store>, StoreQuery, Cursor>({
        infiniteQueryOptions: cursorPaging,
        queryFn: ({ queryArg, pageParam }) =>
          answer(fetchStores({ ...queryArg, cursor: pageParam ?? undefined })),
      }),
      vendor: build.query<Store, Uuid>({
        queryFn: (id) => answer(fetchStore(id)),
      }),
    }),
  });

export const {
  useAuditLogInfiniteQuery,
  useVendorListInfiniteQuery,
  useVendorQuery,
} = accountQueries;

export const auditLogGrew = () =>
  accountQueries.util.invalidateTags(['AuditLog']);
