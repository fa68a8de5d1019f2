import type { DateFormatter } from '../domain/dates/createDateFormatter';
import { useAppStore } from './useAppStore';

export function useDateFormatter(): DateFormatter {
  return useAppStore().dateFormatter;
}
