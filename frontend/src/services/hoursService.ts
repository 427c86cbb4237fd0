import type {
  SpecialHours,
  StoreCalendar,
  Uuid,
  WeeklyHours,
} from '@food-delivery/domain';
import { http } from './http';

export type DateRun = Pick<SpecialHours, 'date' | 'until'>;

export async function fetchWeek(id: Uuid): Promise<WeeklyHours> {
  return (await http.get<WeeklyHours>(`/stores/${id}/hours`)).data;
}

export async function replaceWeek(
  id: Uuid,
  week: WeeklyHours,
): Promise<WeeklyHours> {
  return (await http.put<WeeklyHours>(`/stores/${id}/hours`, week)).data;
}

export async function fetchCalendar(id: Uuid): Promise<StoreCalendar> {
  return (await http.get<StoreCalendar>(`/stores/${id}/calendar`)).data;
}

export async function setSpecialHours(
  id: Uuid,
  { date, ...hours }: SpecialHours,
): Promise<void> {
  await http.put(`/stores/${id}/special-hours/${date}`, hours);
}

export async function removeSpecialHours(
  id: Uuid,
  { date, until }: DateRun,
): Promise<void> {
  await http.delete(`/stores/${id}/special-hours/${date}`, {
    params: { until },
  });
}
