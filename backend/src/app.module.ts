import { Module, type DynamicModule } from '@nestjs/common';
import { AccessModule } from './access/access.module';
import { AlertsModule } from './alerts/alerts.module';
import { AnnouncementsModule } from './announcements/announcements.module';
import { AuditModule } from './audit/audit.module';
import { AuthModule } from './auth/auth.module';
import { AvailabilityModule } from './availability/availability.module';
import { ChatModule } from './chat/chat.module';
import type { Database } from './database/database';
import { DatabaseModule } from './database/database.module';
import { DisputesModule } from './disputes/disputes.module';
import { HealthModule } from './health/health.module';
import { MenuModule } from './menu/menu.module';
import { OperatorModule } from './operator/operator.module';
import { OrdersModule } from './orders/orders.module';
import { ProfilesModule } from './profiles/profiles.module';
import { RealtimeModule } from './realtime/realtime.module';
import { ReportsModule } from './reports/reports.module';
import type { Settings } from './settings/settings';
import { StoresModule } from './stores/stores.module';
import { UploadsModule } from './uploads/uploads.module';

@Module({
  // Express tries routes in this order, so the busiest come first.
  imports: [
    OrdersModule,
    RealtimeModule,
    AlertsModule,
    StoresModule,
    AvailabilityModule,
    MenuModule,
    ChatModule,
    DisputesModule,
    AnnouncementsModule,
    ReportsModule,
    AccessModule,
    AuthModule,
    ProfilesModule,
    AuditModule,
    UploadsModule,
    HealthModule,
    OperatorModule,
  ],
})
export class AppModule {
  static on(settings: Settings, database: Database): DynamicModule {
    return {
      module: AppModule,
      imports: [DatabaseModule.on(settings, database)],
    };
  }
}
