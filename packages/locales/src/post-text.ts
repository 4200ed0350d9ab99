import { MINUTE_MS, type LeagueRole } from '@league/domain';
import type { i18n } from 'i18next';
import { formatDate } from './format-date';
import { joinDetails } from './join-details';
import type { community } from './namespaces/community';

type ReportReason = keyof typeof community.en.reasons;

interface PostDetails {
  author: { role: LeagueRole | null; teamName: string | null };
  createdAt: string;
  editedAt: string | null;
}

export function formatAuthorName(translator: i18n, author: { displayName: string | null }): string {
  return author.displayName ?? translator.t('community:unnamedAuthor');
}

function formatPostTime({ t, language }: i18n, createdAt: string, nowMs: number): string {
  const minutes = Math.floor((nowMs - Date.parse(createdAt)) / MINUTE_MS);
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return t('community:time.now');
  if (hours < 1) return t('community:time.minutes', { minutes });
  if (hours < 24) return t('community:time.hours', { hours });
  const isThisYear = new Date(createdAt).getFullYear() === new Date(nowMs).getFullYear();
  return formatDate(createdAt, isThisYear ? 'dayMonth' : 'dayMonthYear', { language });
}

/** The line under an author's name: "Atlético Ribera · 5 min ago · Edited". */
export function formatPostDetails(translator: i18n, post: PostDetails, nowMs: number): string {
  const { role, teamName } = post.author;
  return joinDetails(
    role ? translator.t(`community:roles.${role}`) : teamName,
    formatPostTime(translator, post.createdAt, nowMs),
    post.editedAt && translator.t('community:edited'),
  );
}

/** One label per distinct reason, with its count when repeated: "Spam or advertising · 2". */
export function formatReportReasons(translator: i18n, reasons: ReportReason[]): string[] {
  return [...new Set(reasons)].map((reason) => {
    const count = reasons.filter((candidate) => candidate === reason).length;
    return joinDetails(translator.t(`community:reasons.${reason}`), count > 1 && String(count));
  });
}
