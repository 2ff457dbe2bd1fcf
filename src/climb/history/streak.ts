import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {parseISO} from 'date-fns/parseISO';
import {MAX_ZONE_SHIFT_DAYS, REMEMBERED_DATES} from '../../config/climb';
import type {LocalDate, Streak} from '../types';

function daysBetween(from: LocalDate, to: LocalDate): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from));
}

/** The streak as it stood so many days ago, or 0 if that day had no answer. */
function streakAgo(streak: Streak, today: LocalDate, daysAgo: number): number {
  const day = streak.recent.find(
    ({date}) => daysBetween(date, today) === daysAgo,
  );
  return day?.days ?? 0;
}

/** What Home shows: 0 after a missed day, until the next answer. */
export function streakOn(streak: Streak, today: LocalDate): number {
  const latest = streak.recent.at(-1);
  const hasDateMovedBack = latest !== undefined && today < latest.date;
  return Math.max(
    streakAgo(streak, today, 0),
    streakAgo(streak, today, 1),
    hasDateMovedBack ? latest.days : 0,
  );
}

export function extendStreak(streak: Streak, today: LocalDate): Streak {
  if (streak.recent.at(-1)?.date === today) {
    return streak;
  }
  const isCounted = streakAgo(streak, today, 0) > 0;
  const grown = isCounted ? 0 : streakAgo(streak, today, 1) + 1;
  const days = Math.max(streakOn(streak, today), grown);
  // Dates far ahead came from a wrong clock, and must count when they come.
  const others = streak.recent.filter(
    ({date}) =>
      date !== today && daysBetween(today, date) <= MAX_ZONE_SHIFT_DAYS,
  );
  const recent = [...others, {date: today, days}];
  return {recent: recent.slice(-REMEMBERED_DATES.streak)};
}
