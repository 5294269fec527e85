import { formatClock } from '@cuelight/domain/formatClock';
import type { Language } from '@cuelight/domain/languages';
import { BYTES_PER_MEGABYTE } from '@cuelight/domain/plans';
import type { Locale } from 'date-fns';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import type { TFunction } from 'i18next';

const DATE_LOCALES: Record<Language, Locale> = { en: enGB, es, de };

const BYTES_PER_KILOBYTE = 1024;

export function createFormatters(language: Language, t: TFunction) {
  const locale = DATE_LOCALES[language];
  const numberFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 1 });
  const percentageFormat = new Intl.NumberFormat(language, { style: 'percent' });

  /** `6 Jan`, with the year unless it is the current one. */
  function formatDate(timeMs: number): string {
    const pattern = t(isThisYear(timeMs) ? 'formats.dayPattern' : 'formats.datePattern');
    return format(timeMs, pattern, { locale });
  }

  /** `today`, `yesterday` or the date, for use inside a sentence. */
  function formatRelativeDay(timeMs: number): string {
    if (isToday(timeMs)) {
      return t('formats.today');
    }
    return isYesterday(timeMs) ? t('formats.yesterday') : formatDate(timeMs);
  }

  /** `14:00` */
  function formatTime(timeMs: number): string {
    return format(timeMs, 'p', { locale });
  }

  /** `Today, 14:00` or `6 Jan, 14:00` */
  function formatDateTime(timeMs: number): string {
    const day = formatRelativeDay(timeMs);
    return `${day.charAt(0).toUpperCase()}${day.slice(1)}, ${formatTime(timeMs)}`;
  }

  /** `45 s`, `38 min`, `1 h 5 min` or `3 days` */
  function formatDuration(durationMs: number): string {
    const seconds = Math.max(0, Math.round(durationMs / 1000));
    const minutes = Math.round(seconds / 60);
    const hours = Math.floor(minutes / 60);
    if (seconds < 60) {
      return t('formats.seconds', { seconds });
    }
    if (hours === 0) {
      return t('formats.minutes', { minutes });
    }
    if (hours >= 48) {
      return t('formats.days', { days: Math.round(hours / 24) });
    }
    return minutes % 60 === 0
      ? t('formats.hours', { hours })
      : t('formats.hoursAndMinutes', { hours, minutes: minutes % 60 });
  }

  /** `640 KB` or `8.2 MB` */
  function formatFileSize(sizeBytes: number): string {
    return sizeBytes < BYTES_PER_MEGABYTE
      ? `${numberFormat.format(Math.ceil(sizeBytes / BYTES_PER_KILOBYTE))} KB`
      : `${numberFormat.format(sizeBytes / BYTES_PER_MEGABYTE)} MB`;
  }

  return {
    formatClock,
    formatDate,
    formatDateTime,
    formatDuration,
    formatFileSize,
    formatRelativeDay,
    formatTime,
    /** With at most one decimal place. */
    formatNumber: (value: number) => numberFormat.format(value),
    /** `percentage` is from 0 to 100. */
    formatPercentage: (percentage: number) => percentageFormat.format(percentage / 100),
  };
}

export type Formatters = ReturnType<typeof createFormatters>;
