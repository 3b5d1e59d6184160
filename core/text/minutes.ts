/** `40 min`, `1 h 5 min` */
export function formatMinutes(minutes: number): string {
  const parts = [minutes >= 60 && `${Math.floor(minutes / 60)} h`, minutes % 60 > 0 && `${minutes % 60} min`];
  return parts.filter(Boolean).join(' ') || 'under 1 min';
}
